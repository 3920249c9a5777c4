import type {SourceFile} from '../sourceFile';

/** Joins each `bathymetry.csv` with the `sonar.csv` beside it. The result no longer lists the latter. */
export function attachEchoFiles(files: SourceFile[]): SourceFile[] {
  const filesByName = new Map(
    files.map(file => [file.name.toLowerCase(), file]),
  );
  const joinedFiles = files.map(file => {
    const match = /^(.*)bathymetry\.csv$/.exec(file.name.toLowerCase());
    const echoFile = match && filesByName.get(`${match[1]}sonar.csv`);
    return echoFile ? {...file, echoFile} : file;
  });
  const echoFiles = new Set(joinedFiles.map(file => file.echoFile));
  return joinedFiles.filter(file => !echoFiles.has(file));
}
