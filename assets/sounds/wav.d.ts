declare module '*.wav' {
  /** Metro's asset ID; in a browser, the file's URL. */
  const source: number | string;
  export default source;
}
