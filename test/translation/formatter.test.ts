import {getDefaultSettings} from '../../models/settings';
import {createTranslator} from '../../translation';
import {Formatter} from '../../translation/formatter';

const {t} = createTranslator(['en']);
const metric = new Formatter(t, 'de-DE', getDefaultSettings('DE'));
const imperial = new Formatter(t, 'en-US', getDefaultSettings('US'));

test('feet are metres × 3.2808 with one decimal', () => {
  expect(imperial.formatDepth(10)).toBe('32.8 ft');
});

test('numbers follow the locale', () => {
  expect(metric.formatDepth(2.44)).toBe('2,4 m');
});

test('a missing depth is a dash', () => {
  expect(metric.formatDepth(null)).toBe('–');
});

test('temperature converts to Fahrenheit', () => {
  expect(imperial.formatTemperature(20)).toBe('68.0 °F');
});

test('one wrap is 12 ft', () => {
  expect(imperial.formatWraps(36.576)).toBe('10.0 wraps');
});

test('wraps follow the wrap length', () => {
  const units = {...metric.units, wrapLengthM: 3};
  expect(new Formatter(t, 'en', units).formatWraps(45)).toBe('15.0 wraps');
});

test.each([
  ['DE', '91 m', '3.2 km', '3.6 km/h'],
  ['IE', '91 m', '3.2 km', '3.6 km/h'],
  ['GB', '100 yd', '2.0 mi', '2.2 mph'],
  ['US', '100 yd', '2.0 mi', '2.2 mph'],
])('region %s defaults to %s, %s, %s', (regionCode, ...expected) => {
  const formatter = new Formatter(t, 'en', getDefaultSettings(regionCode));
  expect([
    formatter.formatDistance(91.44),
    formatter.formatDistance(3219),
    formatter.formatSpeed(1),
  ]).toEqual(expected);
});

test.each([
  [59_999, '0:59'],
  [605_000, '10:05'],
  [3_725_000, '1:02:05'],
])('%i ms is shown as %s', (milliseconds, expected) => {
  expect(metric.formatDuration(milliseconds)).toBe(expected);
});

test.each([
  [12.35, '12,35 kg', '27 lb 4 oz'],
  [13.6, '13,6 kg', '30 lb'],
])('%d kg is %s or %s', (weightKg, ...expected) => {
  expect([
    metric.formatWeight(weightKg),
    imperial.formatWeight(weightKg),
  ]).toEqual(expected);
});

test.each([
  ['DE', '836 m²', '4.0 ha'],
  ['GB', '1,000 yd²', '10.0 ac'],
])('region %s has areas such as %s, %s', (regionCode, ...expected) => {
  const formatter = new Formatter(t, 'en', getDefaultSettings(regionCode));
  expect([836.1, 40_469].map(areaM2 => formatter.formatArea(areaM2))).toEqual(
    expected,
  );
});

test.each([
  [0, '0\u00A0min'],
  [61, '1\u00A0h 1\u00A0min'],
  [27 * 60, '27\u00A0h'],
])('a duration of %i minutes is %s', (minutes, expected) => {
  expect(metric.formatHoursAndMinutes(minutes * 60_000)).toBe(expected);
});
