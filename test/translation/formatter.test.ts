import {getDefaultSettings} from '../../models/settings';
import {createTranslator} from '../../translation';
import {Formatter} from '../../translation/formatter';

const {t} = createTranslator(['en']);
const metric = new Formatter(t, 'de-DE', getDefaultSettings('DE'));
const imperial = new Formatter(t, 'en-US', getDefaultSettings('US'));

test('feet are metres × 3.2808 with one decimal', () => {
  expect(imperial.formatDepth(10)).toBe('32.8\u00A0ft');
});

test('numbers follow the locale', () => {
  expect(metric.formatDepth(2.44)).toBe('2,4\u00A0m');
});

test('a missing depth is a dash', () => {
  expect(metric.formatDepth(null)).toBe('–');
});

test('temperature converts to Fahrenheit', () => {
  expect(imperial.formatTemperature(20)).toBe('68.0\u00A0°F');
});

test('one wrap is 12 ft', () => {
  expect(imperial.formatWraps(36.576)).toBe('10.0\u00A0wraps');
});

test('wraps follow the wrap length', () => {
  const units = {...metric.units, wrapLengthM: 3};
  expect(new Formatter(t, 'en', units).formatWraps(45)).toBe('15.0\u00A0wraps');
});

test.each([
  ['DE', '91\u00A0m', '3.2\u00A0km', '3.6\u00A0km/h'],
  ['IE', '91\u00A0m', '3.2\u00A0km', '3.6\u00A0km/h'],
  ['GB', '100\u00A0yd', '2.0\u00A0mi', '2.2\u00A0mph'],
  ['US', '100\u00A0yd', '2.0\u00A0mi', '2.2\u00A0mph'],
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
  [12.35, '12,35\u00A0kg', '27\u00A0lb 4\u00A0oz'],
  [13.6, '13,6\u00A0kg', '30\u00A0lb'],
])('%d kg is %s or %s', (weightKg, ...expected) => {
  expect([
    metric.formatWeight(weightKg),
    imperial.formatWeight(weightKg),
  ]).toEqual(expected);
});

test.each([
  ['DE', '836\u00A0m²', '4.0\u00A0ha'],
  ['GB', '1,000\u00A0yd²', '10.0\u00A0ac'],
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
