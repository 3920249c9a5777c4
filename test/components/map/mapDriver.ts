import {fireEvent, screen} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {getBottom, LAKE_PROJECTION} from '../../../dev/simulators/lake/lake';
import {toScreenOffset} from '../../../models/mapCamera';
import {getScanFilePath} from '../../../services/scans/storage/scanFiles';
import {ScanWriter} from '../../../services/scans/storage/ScanWriter';
import {advanceTime} from '../../support/fakeTimers';
import {openTab, runInApp} from '../../support/renderApp';

export const MAP_SIZE = {width: 390, height: 700};
const CAMERA_ANIMATION_MS = 600;

export function finishCameraMove() {
  return advanceTime(CAMERA_ANIMATION_MS);
}

/** Jest computes no layout, so this reports the size of each map. */
export async function layOutMaps() {
  for (const map of await screen.findAllByTestId('map', {
    includeHiddenElements: true,
  })) {
    await runInApp(() =>
      fireEvent(map, 'layout', {nativeEvent: {layout: MAP_SIZE}}),
    );
  }
  await finishCameraMove();
}

export async function openMap() {
  await openTab('Map');
  await layOutMaps();
}

/** The camera that the grid draws with at this moment. */
export function getCamera() {
  const [view] = screen.UNSAFE_root.findAll(node => node.props.cameraRequest);
  return view.props.camera.get();
}

async function fireGestureAt(gestureId, position) {
  await finishCameraMove();
  const {x, y} = toScreenOffset(getCamera(), position);
  const event = {x: x + MAP_SIZE.width / 2, y: y + MAP_SIZE.height / 2};
  await runInApp(() =>
    fireGestureHandler(getByGestureTestId(gestureId), [event, event, event]),
  );
}

export function tapMap(position) {
  return fireGestureAt('map-tap', position);
}

export function doubleTapMap(position) {
  return fireGestureAt('map-double-tap', position);
}

export function longPressMap(position) {
  return fireGestureAt('map-long-press', position);
}

export async function dragMarker(id, from, to) {
  await finishCameraMove();
  const [start, end] = [from, to].map(position => {
    const {x, y} = toScreenOffset(getCamera(), position);
    return {absoluteX: x, absoluteY: y};
  });
  await runInApp(() =>
    fireGestureHandler(getByGestureTestId(`map-drag/${id}`), [
      start,
      start,
      end,
      end,
    ]),
  );
}

/** Activates a marker as a screen reader does. */
export async function activateMarker(name) {
  const marker = await screen.findByRole('button', {name});
  await runInApp(() =>
    fireEvent(marker, 'accessibilityAction', {
      nativeEvent: {actionName: 'activate'},
    }),
  );
}

/** The props of the grid's Skia elements of one type, such as `skPicture`. */
export function listDrawnElements(type) {
  return screen
    .getByTestId('offline-map')
    .findAll(node => node.type === type)
    .map(node => node.props);
}

export function listContourLabelTexts() {
  return screen
    .queryAllByTestId('map-contour-label', {includeHiddenElements: true})
    .map(label => label.find(node => node.props.content).props.content);
}

/** Stores a scan of north-south passes over the simulated lake, `halfSizeM` each way from its centre. */
export async function createSurveyScan(
  {adapters, services},
  {waterId = null, halfSizeM = 60} = {},
) {
  const id = `survey-${waterId}`;
  const filePath = getScanFilePath(id);
  const writer = new ScanWriter(adapters.files, filePath);
  let t = 0;
  let direction = 1;
  for (let x = -halfSizeM; x <= halfSizeM; x += 10, direction = -direction) {
    for (let y = -halfSizeM; y <= halfSizeM; y += 2, t += 2000) {
      const position = LAKE_PROJECTION.unproject({x, y: y * direction});
      const {depthM, hardness} = getBottom(position);
      const frame = {t, ...position, tempC: null, rangeM: 10, fish: []};
      writer.append(
        {...frame, depthM: depthM > 0 ? depthM : null, echo: new Uint8Array(4)},
        hardness,
      );
    }
  }
  await writer.flush();
  const scan = {
    id,
    name: 'Spring survey',
    deviceId: null,
    waterId,
    startedAt: '2026-05-01T10:00:00.000Z',
    endedAt: '2026-05-01T11:00:00.000Z',
    filePath,
    levelOffsetM: 0,
    transducerOffsetM: 0,
    importKey: null,
    ...writer.getSummary(),
  };
  await services.records.scans.save(scan);
  return scan;
}

/** Makes a surveyed water the current one, in the result of `renderApp`. */
export function createSurveyedWater(app, halfSizeM?) {
  return runInApp(async () => {
    const {currentWater, depthMaps} = app.services;
    const water = await currentWater.create(
      'Mill Pond',
      LAKE_PROJECTION.origin,
    );
    const scan = await createSurveyScan(app, {waterId: water.id, halfSizeM});
    return {water, scan, map: await depthMaps.load(water.id)};
  });
}
