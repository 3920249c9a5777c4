import {screen} from '@testing-library/react-native';

import {connectDevice} from '../../support/connectDevice';
import {createFrames} from '../../support/createFrames';
import {createRoute, createSpot} from '../../support/createRecord';
import {createScan} from '../../support/createScan';
import {openTab, press, renderApp, runInApp} from '../../support/renderApp';
import '../echogram/allowSkiaGradients';
import {openMap} from '../map/mapDriver';

/** Each walk is a tab, then the controls to press in order: a button's name, or a name and a role. */
const WALKS = [
  ['Live', [/^Save spot/, 'Water']],
  ['Map', ['Map layers']],
  ['Records', ['Sort and filter', 'Close', 'Reed bed', 'Edit']],
  ['Records', [['Scans', 'radio'], 'Bar line', 'Play back']],
  ['Records', [['Scans', 'radio'], 'Bar line', 'Full-screen profile']],
  ['Records', [['Routes', 'radio'], 'Margins', 'Export']],
  ['Records', [['Waters', 'radio'], 'Mill Pond', 'Delete']],
  ['Records', ['Import']],
  ['Devices', ['BB-2', 'Rename']],
  ['Devices', ['Scan', 'Deeper', 'Help']],
  ['Settings', ['Back up and restore']],
];

beforeEach(async () => {
  const app = await renderApp();
  const {records} = app.services;
  await runInApp(async () => {
    await records.waters.create('Mill Pond', null);
    const spot = await createSpot(records);
    await createRoute(records, [
      spot,
      await createSpot(records, {name: 'Bar'}),
    ]);
    await createScan(app.services, createFrames(20), {name: 'Bar line'});
  });
  await connectDevice(app, 'fullBoat');
});

/** Every `Pressable` renders a host view with `onClick`. */
function expectRolesAndLabels() {
  const pressables = screen.UNSAFE_root.findAll(
    ({type, props}) => type === 'View' && props.onClick,
  );
  const incomplete = pressables
    .map(({props}) => ({
      role: props.role ?? props.accessibilityRole,
      label: props['aria-label'] ?? props.accessibilityLabel,
    }))
    .filter(({role, label}) => !role || !label);
  expect(pressables.length).toBeGreaterThan(0);
  expect(incomplete).toEqual([]);
}

test.each(WALKS)(
  'every pressable has a role and a label: %s, %j',
  async (tab, controls) => {
    await (tab === 'Map' ? openMap() : openTab(tab));
    expectRolesAndLabels();
    for (const control of controls) {
      await press(...[control].flat());
      expectRolesAndLabels();
    }
  },
);
