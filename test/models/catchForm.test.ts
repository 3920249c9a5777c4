import {applyCatchEdits, toCatchForm} from '../../models/catchForm';
import {createEmptyCatch} from '../../models/catchRecord';
import {getDefaultSettings} from '../../models/settings';

const METRIC = getDefaultSettings('DE');
const IMPERIAL = getDefaultSettings('US');
const NOW_MS = new Date(2026, 5, 2, 5, 30).getTime();
const RECORD = {
  ...createEmptyCatch('a', NOW_MS),
  weightKg: 11.337,
  depthM: 2.437,
  baitDurationS: 3600,
};
const FORM = toCatchForm(RECORD, IMPERIAL, (value, fractionDigits) =>
  value.toFixed(fractionDigits),
);

const applyEdits = (edits, units = METRIC) =>
  applyCatchEdits(RECORD, edits, units, NOW_MS);
const editTime = fields => applyEdits({time: {...FORM.time, ...fields}});

test('a weight just under a whole pound carries its ounces', () => {
  expect(FORM.weight).toEqual({whole: '25', ounces: '0'});
});

test('a field that was not typed in keeps its unrounded value', () => {
  expect(applyEdits({species: ' Carp '}, IMPERIAL)).toEqual({
    record: {...RECORD, species: 'Carp'},
    errors: [],
  });
});

test.each([
  ['12,35', '', METRIC, 12.35],
  ['24', '12', IMPERIAL, 11.226],
  ['', '14', IMPERIAL, 0.397],
  ['30', '', IMPERIAL, 13.608],
])('the weight "%s" "%s" is converted', (whole, ounces, units, expectedKg) => {
  expect(
    applyEdits({weight: {whole, ounces}}, units).record.weightKg,
  ).toBeCloseTo(expectedKg, 3);
});

test.each([METRIC, IMPERIAL])(
  'an empty weight in $weightUnit is unknown',
  units => {
    expect(applyEdits({weight: {whole: ' ', ounces: ''}}, units)).toMatchObject(
      {record: {weightKg: null}, errors: []},
    );
  },
);

test('a temperature is typed in its display unit', () => {
  expect(applyEdits({waterTemp: '68'}, IMPERIAL).record.waterTempC).toBe(20);
});

test.each([
  [{weight: {whole: '12350', ounces: ''}}, 'weight'],
  [{weight: {whole: 'big', ounces: ''}}, 'weight'],
  [{weight: {whole: '0', ounces: '0'}}, 'weight'],
  [{weight: {whole: '20', ounces: '16'}}, 'ounces'],
  [{weight: {whole: '20', ounces: 'x'}}, 'ounces'],
  [{depth: '-2'}, 'depth'],
  [{waterTemp: '200'}, 'waterTemp'],
  [{species: 'x'.repeat(41)}, 'species'],
  [{bait: 'x'.repeat(41)}, 'bait'],
  [{notes: 'x'.repeat(501)}, 'notes'],
])('%j is an error of %s', (edits, expected) => {
  expect(applyEdits(edits, IMPERIAL).errors).toEqual([expected]);
});

test.each([
  [{month: '2', day: '29'}, 'date'],
  [{month: '13'}, 'date'],
  [{year: '26'}, 'date'],
  [{year: ''}, 'date'],
  [{hour: '24'}, 'time'],
  [{minute: ''}, 'time'],
  [{minute: '31'}, 'futureTime'],
])('the time %j is an error of %s', (fields, expected) => {
  expect(editTime(fields).errors).toEqual([expected]);
});

test('a past date is read in local time', () => {
  expect(editTime({year: '1996', month: '2', day: '29'}).record.caughtAt).toBe(
    new Date(1996, 1, 29, 5, 30).toISOString(),
  );
});

test('an earlier time shortens the bait time', () => {
  expect(editTime({minute: '10'}).record.baitDurationS).toBe(2400);
});

test('a time before the baiting has no bait time', () => {
  expect(editTime({hour: '3'}).record.baitDurationS).toBeNull();
});
