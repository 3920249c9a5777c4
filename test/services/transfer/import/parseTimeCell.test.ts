import {parseTimeCell} from '../../../../services/transfer/import/csv/parseTimeCell';

const SECONDS = {unit: 's', isUtc: false};
const UTC_MS = Date.UTC(2024, 2, 15, 14, 5, 6);
const LOCAL_MS = new Date(2024, 2, 15, 14, 5, 6).getTime();

test.each([
  ['2024-03-15T14:05:06Z', UTC_MS],
  ['2024-03-15T16:05:06.250+02:00', UTC_MS + 250],
  ['2024-03-15 14:05:06 UTC', UTC_MS],
  [String(UTC_MS), UTC_MS],
  [String(UTC_MS / 1000), UTC_MS],
  [UTC_MS.toLocaleString('en'), UTC_MS],
  ['2024/03/15 14:05:06', LOCAL_MS],
  ['15.03.24 14:05:06', LOCAL_MS],
  ['15/03/2024 14:05:06', LOCAL_MS],
  ['3/15/2024 2:05:06 PM', LOCAL_MS],
  ['15 Mar 2024 14:05:06', LOCAL_MS],
  ['March 15, 2024 14:05:06', LOCAL_MS],
  ['2024-3-15 14:5:6', LOCAL_MS],
  [String(UTC_MS * 1000), UTC_MS],
  ['1.71051E+12', NaN],
  ['12.5', 12_500],
  ['noon', NaN],
])('reads %s', (text, expectedMs) => {
  expect(parseTimeCell(text, SECONDS)).toBe(expectedMs);
});

test('keeps only the time of day when day and month could be swapped', () => {
  expect(parseTimeCell('01/02/2024 00:01:00', SECONDS)).toBe(60_000);
});

test('reads a separator in a millisecond column as grouping', () => {
  expect(parseTimeCell('28.769', {...SECONDS, unit: 'ms'})).toBe(28_769);
});
