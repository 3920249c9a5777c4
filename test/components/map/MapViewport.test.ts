import {MapViewport} from '../../../components/map/view/MapViewport';
import {createProjection, getBounds} from '../../../models/geometry';
import {toScreenOffset} from '../../../models/mapCamera';

const {unproject} = createProjection({lat: 52, lon: 13});

function createBounds(radiusM) {
  return getBounds([
    unproject({x: -radiusM, y: -radiusM}),
    unproject({x: radiusM, y: radiusM}),
  ]);
}

function createViewport() {
  const viewport = new MapViewport({type: 'content'});
  viewport.resize({width: 400, height: 800});
  viewport.setLayout('contentBounds', createBounds(100));
  return {viewport, getCamera: () => viewport.store.getState().camera};
}

test('the camera follows growing content', () => {
  const {viewport, getCamera} = createViewport();
  const {zoom} = getCamera();

  viewport.setLayout('contentBounds', createBounds(200));

  expect(getCamera().zoom).toBeCloseTo(zoom - 1);
});

test('growing content does not move a camera that the user has moved', () => {
  const {viewport, getCamera} = createViewport();
  viewport.panBy({x: 50, y: 0});
  const camera = getCamera();

  viewport.setLayout('contentBounds', createBounds(200));

  expect(getCamera()).toBe(camera);
});

test('a selected position moves out from under a panel', () => {
  const {viewport, getCamera} = createViewport();
  const position = unproject({x: 0, y: -90});
  viewport.setFocus({type: 'position', position});

  viewport.setLayout('insets', {top: 0, right: 0, bottom: 300, left: 0});

  expect(toScreenOffset(getCamera(), position).y).toBeCloseTo(-150);
});

test('a rotation keeps the viewed area on the screen', () => {
  const {viewport, getCamera} = createViewport();
  viewport.releaseFocus();

  viewport.resize({width: 800, height: 400});

  const {y} = toScreenOffset(getCamera(), unproject({x: 0, y: 200}));
  expect(Math.abs(y)).toBeLessThan(200);
});

test('a rotation centres the viewed area when the insets change first', () => {
  const {viewport, getCamera} = createViewport();
  viewport.releaseFocus();

  viewport.setLayout('insets', {top: 0, right: 0, bottom: 0, left: 300});
  viewport.resize({width: 800, height: 400});

  const {x} = toScreenOffset(getCamera(), unproject({x: 0, y: 0}));
  expect(x).toBeCloseTo(150);
});

test('a rotation fits the points that are being marked', () => {
  const {viewport, getCamera} = createViewport();
  viewport.releaseFocus();
  viewport.setLayout('draftBounds', createBounds(50));
  const {zoom} = getCamera();

  viewport.resize({width: 800, height: 400});

  expect(getCamera().zoom).toBeCloseTo(zoom + 1);
});

describe('heading up', () => {
  function followBoat(headingDeg) {
    const result = createViewport();
    result.viewport.setLayout('boatPosition', unproject({x: 0, y: 0}));
    result.viewport.followBoat();
    result.viewport.setLayout('headingDeg', headingDeg);
    return result;
  }

  it('shows what lies ahead above the boat', () => {
    const {x, y} = toScreenOffset(
      followBoat(90).getCamera(),
      unproject({x: 50, y: 0}),
    );
    expect(x).toBeCloseTo(0);
    expect(y).toBeLessThan(0);
  });

  it('ignores yaw across north', () => {
    const {viewport, getCamera} = followBoat(180);
    viewport.setLayout('headingDeg', 359);
    viewport.setLayout('headingDeg', 1);
    expect(getCamera().azimuthDeg).toBe(359);
  });

  it('does not turn a map that the user has moved', () => {
    const {viewport, getCamera} = followBoat(90);
    viewport.panBy({x: 50, y: 0});
    viewport.setLayout('headingDeg', 180);
    expect(getCamera().azimuthDeg).toBe(90);
  });

  it('returns to north when it is switched off', () => {
    const {viewport, getCamera} = followBoat(90);
    viewport.setLayout('headingDeg', null);
    expect(getCamera().azimuthDeg).toBe(0);
  });
});

describe('revealed positions', () => {
  const positions = [unproject({x: 0, y: -90}), unproject({x: 20, y: 40})];

  test('leave the camera alone while they are in view', () => {
    const {viewport, getCamera} = createViewport();
    const camera = getCamera();

    viewport.revealPositions(positions);

    expect(getCamera()).toBe(camera);
  });

  test('move out from under a panel that grows', () => {
    const {viewport, getCamera} = createViewport();
    viewport.revealPositions(positions);

    viewport.setLayout('insets', {top: 0, right: 0, bottom: 400, left: 0});

    expect(toScreenOffset(getCamera(), positions[0]).y).toBeLessThan(0);
  });
});
