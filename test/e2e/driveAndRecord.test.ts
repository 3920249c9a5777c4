import assert from 'node:assert/strict';

import {LAKE_PROJECTION} from '../../dev/simulators/lake/lake';
import {interpolate} from '../../models/math';
import {testInPreview} from './testInPreview';

const BOAT = 'leadlineDev.simulation.devices.fullBoat.boat';

async function getCenter(locator) {
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}

testInPreview(
  'a spot and a scan from a drive are in Records after a reload',
  async preview => {
    const {page} = preview;
    await preview.press('Connect a device');
    await preview.press('Bluetooth bait boat');
    await preview.press('BB-2');
    await preview.press('Done');
    await preview.openTab('Live');

    await page.getByLabel(/^Home: 0\sm$/).waitFor();
    await preview.press('Record');
    const {x, y} = await getCenter(preview.getByRole('slider', 'Joystick'));
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x, y - 100, {steps: 4});
    await page.getByLabel(/^Home: ([5-9]|\d\d)\sm$/).waitFor();
    await page.mouse.up();
    await page.waitForFunction(`${BOAT}.physics.throttle === 0`);
    await preview.press(/^Stop recording/);
    await preview.waitForText('Scan saved');

    await preview.press('Save spot');
    await preview.fillField('Name', 'Reed bed');
    await preview.press('Save');
    await preview.waitForText('“Reed bed” saved');

    await preview.reload();
    await preview.openTab('Records');
    await preview.waitForText('Reed bed');
    await preview.press(/^Scans/, 'radio');
    await preview.waitForText(/^1 scan/);
  },
);

testInPreview(
  'the joystick holds full throttle at the screen edge while a second finger uses other controls',
  async preview => {
    const {page} = preview;
    await preview.evaluate(({connectDevice}) => connectDevice('fullBoat'));
    await preview.openTab('Live');
    const session = await page.context().newCDPSession(page);
    const dispatchTouch = (type, touchPoints) =>
      session.send('Input.dispatchTouchEvent', {type, touchPoints});

    const joystick = preview.getByRole('slider', 'Joystick');
    await joystick.hover();
    const center = await getCenter(joystick);
    const thumb = {id: 0, x: page.viewportSize().width - 1, y: center.y - 70};
    await dispatchTouch('touchStart', [{id: 0, ...center}]);
    for (const fraction of [0.3, 0.6, 0.9, 0.95, 1]) {
      const x = interpolate(center.x, thumb.x, fraction);
      const y = interpolate(center.y, thumb.y, fraction);
      await dispatchTouch('touchMove', [{id: 0, x, y}]);
    }
    await page.waitForFunction(
      `${BOAT}.physics.throttle === 1 && ${BOAT}.physics.steering === 1`,
    );

    const lightsFinger = {
      id: 1,
      ...(await getCenter(preview.getByRole('switch', 'Lights'))),
    };
    await dispatchTouch('touchStart', [thumb, lightsFinger]);
    await dispatchTouch('touchEnd', [lightsFinger]);
    await page.waitForFunction(`${BOAT}.lightsOn`);

    const hopperFinger = {
      id: 1,
      ...(await getCenter(preview.getByRole('button', 'Release left hopper'))),
    };
    await dispatchTouch('touchStart', [thumb, hopperFinger]);
    await preview.waitForText('Bait released.');
    await dispatchTouch('touchEnd', [hopperFinger]);
    await page.waitForFunction(`${BOAT}.physics.throttle === 1`);
    assert.deepEqual(await page.evaluate(`${BOAT}.releaseCounts`), [1, 0]);

    await dispatchTouch('touchEnd', []);
    await page.waitForFunction(`${BOAT}.physics.throttle === 0`);
  },
);

testInPreview(
  'an alert before a line leaves the throttle as the finger holds it',
  async preview => {
    const {page} = preview;
    await preview.evaluate(
      async ({connectDevice, services}, corners) => {
        const water = await services.currentWater.create('Lake', corners[0]);
        await services.records.mapAreas.create({
          waterId: water.id,
          kind: 'exclusionLine',
          name: '',
          corners,
          expiresAt: null,
        });
        await connectDevice('fullBoat');
      },
      [-20, 20].map(x => LAKE_PROJECTION.unproject({x, y: -118})),
    );
    await preview.openTab('Live');
    await page.getByLabel(/^Home: 0\sm$/).waitFor();
    const joystick = preview.getByRole('slider', 'Joystick');
    const {x, y} = await getCenter(joystick);
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x, y - 35);
    await page.waitForFunction(`${BOAT}.physics.throttle > 0`);
    const throttle = await page.evaluate(`${BOAT}.physics.throttle`);

    await preview.waitForText('The boat is about to cross a line.');
    await page.mouse.move(x + 1, y - 35);
    await page.waitForTimeout(500);
    assert.ok((await getCenter(joystick)).y < y - 20);
    assert.equal(await page.evaluate(`${BOAT}.physics.throttle`), throttle);
  },
);
