import {createMemoryKeyValueAdapter} from '../../../dev/adapters/memoryKeyValueAdapter';
import {SettingsService} from '../../../services/core/SettingsService';

async function loadSettings({
  keyValue = createMemoryKeyValueAdapter(),
  regionCode = 'DE',
} = {}) {
  const settings = new SettingsService({keyValue, phone: {regionCode}});
  await settings.load();
  return settings;
}

test.each([
  ['DE', 'm', 'C'],
  ['GB', 'ft', 'C'],
  ['US', 'ft', 'F'],
])(
  'region %s defaults to %s and °%s',
  async (regionCode, depthUnit, tempUnit) => {
    expect((await loadSettings({regionCode})).store.getState()).toMatchObject({
      depthUnit,
      tempUnit,
    });
  },
);

test('an unknown stored value does not reset the other settings', async () => {
  const keyValue = createMemoryKeyValueAdapter();
  await keyValue.setItem(
    'settings',
    JSON.stringify({theme: 'sepia', depthUnit: 'ft'}),
  );
  expect((await loadSettings({keyValue})).store.getState()).toMatchObject({
    theme: 'system',
    depthUnit: 'ft',
  });
});

test('a failed write is reported', async () => {
  const settings = await loadSettings({
    keyValue: {
      getItem: async () => null,
      setItem: () => Promise.reject(new Error('disk full')),
    },
  });
  const listener = jest.fn();
  settings.onSaveFailure(listener);
  await settings.update({sonarMode: false});
  expect(listener).toHaveBeenCalledTimes(1);
});

test.each(['{"depthUnit":', 'null'])(
  'the unreadable stored text %s gives the defaults of the region',
  async text => {
    const keyValue = createMemoryKeyValueAdapter();
    await keyValue.setItem('settings', text);
    const settings = await loadSettings({keyValue, regionCode: 'US'});
    expect(settings.store.getState().depthUnit).toBe('ft');
  },
);
