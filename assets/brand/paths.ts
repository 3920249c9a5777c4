// The mark is a sounding lead on its line below the water surface, in a 48 × 48 box.
export const LINE_PATH = 'M6 12q4.5-5 9 0t9 0 9 0 9 0M24 3v18';
export const LINE_WIDTH = 3.4;
export const LEAD_PATH =
  'M24 20c2 0 3.2 2 4.6 5.5 1.7 4.2 4.4 8 4.4 12a9 9 0 0 1-18 0c0-4 2.7-7.8 4.4-12C20.8 22 22 20 24 20z';

export const WORDMARK_WIDTH = 224;
export const LETTERS_STROKE_WIDTH = 4.6;
/** "leadline" as stroked letters, to the right of the mark. */
export const LETTERS_PATH = [
  'M56 9v30',
  'M65 29h20a10 10 0 1 0-2.9 7.1',
  'M112.5 29a10 10 0 1 0 0 .01M112.5 19v20',
  'M141.5 29a10 10 0 1 0 0 .01M141.5 9v30',
  'M152 9v30',
  'M162.5 19v20M162.5 10v.01',
  'M173 19v20M173 27.5a8.5 8.5 0 0 1 17 0V39',
  'M199 29h20a10 10 0 1 0-2.9 7.1',
].join('');
