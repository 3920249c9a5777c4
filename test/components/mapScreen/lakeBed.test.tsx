import {screen} from '@testing-library/react-native';

import {LabelOverlay} from '../../../components/map/view/LabelOverlay';
import {surveyWeedBed} from '../../../dev/depthMap/scoreWeedMap';
import {LAKE_PROJECTION, LANDMARKS} from '../../../dev/simulators/lake/lake';
import {getDistanceM} from '../../../models/geometry';
import {createSpot} from '../../support/createRecord';
import {createScan} from '../../support/createScan';
import {advanceTime} from '../../support/fakeTimers';
import {fillField, press, renderApp, runInApp} from '../../support/renderApp';
import {activateMarker, dragMarker, openMap, tapMap} from '../map/mapDriver';

const SOUTH = LAKE_PROJECTION.unproject({x: -52, y: -132});
const NORTH = LAKE_PROJECTION.unproject({x: -52, y: -92});
const FAR_NORTH = LAKE_PROJECTION.unproject({x: -52, y: -42});

async function openWeedBed({hasEchoes = true} = {}) {
  const {services} = await renderApp();
  await runInApp(async () => {
    const {id: waterId} = await services.currentWater.create(
      'Mill Pond',
      LANDMARKS.weedBed,
    );
    const frames = surveyWeedBed({seed: 1, spacingM: 14, pingRateHz: 1});
    await createScan(
      services,
      hasEchoes
        ? frames
        : frames.map(frame => ({...frame, echo: new Uint8Array(0)})),
      {waterId},
    );
    await services.depthMaps.load(waterId);
  });
  await openMap();
  return services;
}

async function drawRuler(start, end) {
  await tapMap(start);
  await press('Measure from here');
  await dragMarker('ruler/end', start, end);
  await advanceTime(1000);
}

describe('the ruler', () => {
  test('shows the length of a dragged line', async () => {
    await openWeedBed();

    await drawRuler(SOUTH, NORTH);

    expect(screen.getByText(/^40\sm · 10\.9 wraps$/)).toBeOnTheScreen();
  });

  test("moves a spot's name off a dragged line", async () => {
    const {records} = await openWeedBed();
    await runInApp(() => createSpot(records, NORTH));

    await drawRuler(SOUTH, FAR_NORTH);

    const {captions} = screen.UNSAFE_getByType(LabelOverlay).props.layout;
    const sides = [...captions.values()].map(({side}) => Math.abs(side.x));
    expect(sides).toEqual([1]);
  });

  test('runs from the swim to a spot', async () => {
    const {records} = await openWeedBed();
    await runInApp(() => createSpot(records, FAR_NORTH));
    await press('Choose a swim');
    await press('New swim');
    await tapMap(SOUTH);
    await press('Set here');
    await fillField('Name', 'The Point');
    await press('Save');
    await advanceTime(100);

    await press('Centre the map');
    await press('Fit to water');
    await activateMarker(/^Reed bed/);
    await press('Ruler and cross-section');

    expect(screen.getByText(/^90\sm · 24\.6 wraps$/)).toBeOnTheScreen();
  });

  test('reads the weed under a cursor that is dragged on the map', async () => {
    await openWeedBed();
    await drawRuler(SOUTH, FAR_NORTH);
    await screen.findByText(/ · Little or no weed$/);

    await dragMarker(
      'ruler/cursor',
      LAKE_PROJECTION.unproject({x: -52, y: -64.5}),
      LANDMARKS.weedBed,
    );

    expect(screen.getByText(/^Medium · Weed [01]\.\d\sm$/)).toBeOnTheScreen();
  });

  test('saves a spot at a cursor that buttons have moved', async () => {
    const {records} = await openWeedBed();
    await drawRuler(SOUTH, NORTH);

    await press('Move cursor back');
    await press('Save spot');
    await advanceTime(100);
    await press('Save');

    const [spot] = await runInApp(() => records.spots.list());
    expect(getDistanceM(SOUTH, spot)).toBeCloseTo(29, 1);
  });

  test('moves its other end after a swap', async () => {
    await openWeedBed();
    await drawRuler(SOUTH, NORTH);

    await press('Swap A and B');
    await tapMap(FAR_NORTH);

    expect(screen.getByText(/^50\sm · /)).toBeOnTheScreen();
  });

  test('says that a survey has no echoes', async () => {
    await openWeedBed({hasEchoes: false});

    await drawRuler(SOUTH, FAR_NORTH);

    expect(await screen.findByText('No echoes')).toBeOnTheScreen();
    expect(screen.queryByText(/no weed/i)).toBeNull();
  });
});

describe('the weed layer', () => {
  test('has a legend', async () => {
    await openWeedBed();

    await press('Map layers');
    await press('Weed', 'radio');
    await press('Close');
    await advanceTime(1000);

    expect(
      await screen.findByRole('image', {
        name: /^Weed colours.*Little or no weed\. No echoes$/,
      }),
    ).toBeOnTheScreen();
  });

  test('says that a water has no echoes', async () => {
    const {settings} = await openWeedBed({hasEchoes: false});

    await runInApp(() => settings.update({depthOverlay: 'weed'}));

    expect(
      screen.getByText('Weed is unknown: these scans have no echoes'),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/no weed/i)).toBeNull();
  });
});
