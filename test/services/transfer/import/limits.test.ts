import {range} from 'd3-array';

import {parseDecimal} from '../../../../models/units';
import {collapseWhitespace} from '../../../../services/transfer/import/fitText';
import {
  MAX_ATTRIBUTE_COUNT,
  MAX_ELEMENT_LENGTH,
  MAX_NESTING_DEPTH,
  MAX_RECORD_COUNT,
  MAX_ROUTE_POINT_COUNT,
  MAX_SHAPE_POINT_COUNT,
} from '../../../../services/transfer/import/limits';
import {parseDateTime} from '../../../../services/transfer/import/parseTime';
import {
  parseDegrees,
  parseDepthM,
} from '../../../../services/transfer/import/parseValues';
import {RecordCollector} from '../../../../services/transfer/import/RecordCollector';
import {SkipLog} from '../../../../services/transfer/import/SkipLog';
import {getRefusal, parseContent} from '../support';

/** A pattern that backtracks needs minutes for this many characters, so its test times out. */
const RUN_LENGTH = 500_000;
const SPACES = ' '.repeat(RUN_LENGTH);
const DIGITS = '5'.repeat(RUN_LENGTH);

test.each([
  ['a typed number', () => parseDecimal(`${DIGITS}x`), null],
  ['a latitude of digits', () => parseDegrees(`5°${DIGITS}x`), NaN],
  ['a latitude of spaces', () => parseDegrees(`5°${SPACES}x`), NaN],
  ['a depth', () => parseDepthM(`${DIGITS}m!`, 1), NaN],
  ['a time', () => parseDateTime(`10:00${SPACES}x`), NaN],
  ['a name', () => collapseWhitespace(`a${SPACES}b`).trim(), 'a'],
])('a long run in %s is read without backtracking', (_, parse, expected) => {
  expect(parse()).toBe(expected);
});

const createKml = body => `<kml>${body}</kml>`;
const createAttributes = count =>
  range(count)
    .map(index => `a${index}=""`)
    .join(' ');

test.each([
  [
    'nested elements',
    () => createKml('<a>'.repeat(MAX_NESTING_DEPTH)),
    'tooDeeplyNested',
  ],
  [
    'nested arrays',
    () => `{"type":"Point","coordinates":${'['.repeat(MAX_NESTING_DEPTH)}`,
    'tooDeeplyNested',
  ],
  [
    'empty placemarks',
    () => createKml('<Placemark/>'.repeat(MAX_RECORD_COUNT + 1)),
    'tooManyRecords',
  ],
  [
    'empty polygons',
    () =>
      createKml(
        `<Placemark>${'<Polygon/>'.repeat(MAX_RECORD_COUNT + 1)}</Placemark>`,
      ),
    'tooManyRecords',
  ],
  [
    'routes inside another element',
    () => `<gpx><a>${'<rte/>'.repeat(MAX_RECORD_COUNT + 1)}</a></gpx>`,
    'tooManyRecords',
  ],
  [
    'attributes',
    () => createKml(`<a ${createAttributes(MAX_ATTRIBUTE_COUNT + 1)}/>`),
    'elementTooLarge',
  ],
  [
    'characters in an element',
    () => createKml('a'.repeat(MAX_ELEMENT_LENGTH + 1)),
    'elementTooLarge',
  ],
  [
    'characters in a feature',
    () => `{"type":"Feature","id":"${'a'.repeat(MAX_ELEMENT_LENGTH)}"}`,
    'elementTooLarge',
  ],
])('a file with too many %s is refused', async (_, createText, reason) => {
  expect(await getRefusal(parseContent(createText()))).toMatchObject({reason});
});

test('the routes of a file share one limit of points', () => {
  const records = new RecordCollector(new SkipLog());
  const points = range(MAX_ROUTE_POINT_COUNT).map(index => ({
    lat: 48 + index / 1e5,
    lon: 9,
  }));
  const addRoute = () => records.addRoute('', '', points);
  range(MAX_SHAPE_POINT_COUNT / points.length).forEach(addRoute);

  expect(addRoute).toThrow('tooManyPoints');
});
