import fc from 'fast-check';

import {ChartAssembler} from '../../../protocols/kogger/ChartAssembler';

function createFragment(sequenceOffset, samples, fields = {}) {
  return {
    sequenceOffset,
    resolutionMm: 500,
    absoluteOffset: 0,
    samples: Uint8Array.from(samples),
    ...fields,
  };
}

function assembleColumns(fragments) {
  const assembler = new ChartAssembler();
  return fragments
    .map(fragment => assembler.push(fragment))
    .filter(Boolean)
    .map(({echo, rangeM}) => ({echo: [...echo], rangeM}));
}

const [FIRST, MIDDLE, LAST] = [
  createFragment(0, [1, 2]),
  createFragment(2, [3, 4]),
  createFragment(4, [5, 6]),
];

test.each([
  ['no', [FIRST, MIDDLE, LAST], [1, 2, 3, 4, 5, 6]],
  ['the first', [MIDDLE, LAST], [0, 0, 3, 4, 5, 6]],
  ['a middle', [FIRST, LAST], [1, 2, 0, 0, 5, 6]],
  ['the last', [FIRST, MIDDLE], [1, 2, 3, 4, 0, 0]],
])(
  'with %s fragment lost, the other samples keep their depth',
  (_, fragments, echo) => {
    expect(
      assembleColumns([FIRST, MIDDLE, LAST, ...fragments, FIRST])[1],
    ).toEqual({
      echo,
      rangeM: 3,
    });
  },
);

test('no loss, repetition or reordering shifts a sample', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(FIRST, MIDDLE, LAST), {maxLength: 40}),
      fragments => {
        for (const {echo, rangeM} of assembleColumns(fragments)) {
          expect(rangeM / echo.length).toBe(0.5);
          expect(
            echo.every((sample, index) => sample === 0 || sample === index + 1),
          ).toBe(true);
        }
      },
    ),
    {seed: 6},
  );
});

test('an absolute offset puts the column below empty water', () => {
  const fragment = createFragment(0, [7, 8], {absoluteOffset: 2});
  expect(assembleColumns([fragment, fragment])).toEqual([
    {echo: [0, 0, 7, 8], rangeM: 2},
  ]);
});

test('a new resolution starts a new column, also in the middle of one', () => {
  const fineFragment = createFragment(2, [9, 9], {resolutionMm: 100});
  expect(assembleColumns([FIRST, fineFragment, fineFragment])).toEqual([
    {echo: [1, 2], rangeM: 1},
    {echo: [0, 0, 9, 9], rangeM: 0.4},
  ]);
});

test('the range follows a shortened chart', () => {
  expect(
    assembleColumns([FIRST, MIDDLE, LAST, ...new Array(9).fill(FIRST)]).at(-1)
      .rangeM,
  ).toBe(1);
});

test('5,000 samples are reduced without losing a thin echo', () => {
  const samples = new Array(5000).fill(0);
  samples[2003] = 200;
  const [{echo, rangeM}] = assembleColumns([
    createFragment(0, samples, {resolutionMm: 10}),
    FIRST,
  ]);
  expect({
    sampleCount: echo.length,
    rangeM,
    peakIndex: echo.indexOf(200),
  }).toEqual({sampleCount: 1000, rangeM: 50, peakIndex: 400});
});
