import {fireEvent, screen} from '@testing-library/react-native';

import {
  getIconImage,
  getMarkerIcon,
} from '../../../components/map/content/markerIcons';
import {createPictureScene} from '../../../components/transfer/sharing/createPictureScene';
import {LAKE_PROJECTION} from '../../../dev/simulators/lake/lake';
import {getDefaultSettings} from '../../../models/settings';
import {MAP_COLORS} from '../../../stylesheets/mapColors';
import {Formatter} from '../../../translation/formatter';
import {createSpot} from '../../support/createRecord';
import {TERRAIN_SIZE} from '../../support/createTerrain';
import {press, renderApp, runInApp} from '../../support/renderApp';
import {createSurveyedWater, openMap} from './mapDriver';

const LABEL = /^Reed bed, Gravel, 2\.4\sm deep$/;
const SPOT_FIELDS = {...LAKE_PROJECTION.origin, bottomType: 'gravel'};
const getGravelIcon = () => getMarkerIcon('spot', MAP_COLORS.light, 'gravel');

async function openMapWithSpot() {
  const app = await renderApp();
  await createSurveyedWater(app, 30);
  await runInApp(() => createSpot(app.services.records, SPOT_FIELDS));
  await openMap();
}

test("a pin's accessibility label names its bottom type", async () => {
  await openMapWithSpot();

  expect(await screen.findByRole('button', {name: LABEL})).toBeOnTheScreen();
});

test('a pin in the 3D view has the symbol of its bottom type', async () => {
  await openMapWithSpot();
  await press('Map layers');
  await press('3D view');
  const view = await screen.findByTestId('terrain');
  await runInApp(() =>
    fireEvent(view, 'layout', {nativeEvent: {layout: TERRAIN_SIZE}}),
  );
  await screen.findByRole('image', {name: LABEL});

  const [text] = screen.UNSAFE_root.findAll(node => node.props.anchor?.image);
  expect(text.props.anchor.image === getIconImage(getGravelIcon())).toBe(true);
});

test('a pin in the shared picture has the symbol of its bottom type', () => {
  const contents = {
    name: 'Mill Pond',
    spots: [{id: 'a', name: 'Reed bed', ...SPOT_FIELDS}],
    launchSites: [],
    routes: [],
    areas: [],
  };
  const t = key => key;

  const {pins} = createPictureScene(
    {contents, selectedIds: new Set(['a']), depth: null},
    t,
    new Formatter(t, 'en', getDefaultSettings('DE')),
  );

  expect(pins[0].icon).toBe(getGravelIcon());
});
