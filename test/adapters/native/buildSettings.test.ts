/** @jest-environment node */
import {
  readBuildConfig,
  readYandexSettings,
} from '../../../adapters/native/buildSettings';

function setVariables({apiKey = '', satellite = '', template = ''}) {
  Object.assign(process.env, {
    EXPO_PUBLIC_YANDEX_MAPKIT_API_KEY: apiKey,
    EXPO_PUBLIC_YANDEX_SATELLITE_APPROVED: satellite,
    EXPO_PUBLIC_FIRMWARE_URL_TEMPLATE: template,
  });
}

afterEach(() => setVariables({}));

test('an empty key means no online map', () => {
  setVariables({satellite: 'true'});
  expect(readYandexSettings()).toBeNull();
});

test.each([
  ['true', true],
  ['false', false],
  ['', false],
])('satellite approval "%s" is %s', (satellite, hasSatellite) => {
  setVariables({apiKey: 'key', satellite});
  expect(readYandexSettings()).toEqual({apiKey: 'key', hasSatellite});
});

test.each([
  ['', null],
  ['https://updates.example/{model}', 'https://updates.example/{model}'],
])('firmware template "%s" gives %s', (template, expectedTemplate) => {
  setVariables({template});
  expect(readBuildConfig().firmwareUrlTemplate).toBe(expectedTemplate);
});
