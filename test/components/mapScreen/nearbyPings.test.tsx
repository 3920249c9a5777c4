import {screen} from '@testing-library/react-native';

import {PlaybackView} from '../../../components/records/scans/playback/PlaybackView';
import {createFrames} from '../../support/createFrames';
import {getLakePosition} from '../../support/createRecord';
import {createScan} from '../../support/createScan';
import {advanceTime} from '../../support/fakeTimers';
import {press, renderApp, runInApp, waitForText} from '../../support/renderApp';
import {openMap, tapMap} from '../map/mapDriver';

/** Taps beside ping 100 of scans that run north along each of `eastOffsetsM`. */
async function tapBesideScans(eastOffsetsM, sampleCount = 16) {
  const {adapters, services} = await renderApp();
  await runInApp(async () => {
    const water = await services.currentWater.create(
      'Mill Pond',
      getLakePosition(0, 50),
    );
    for (const x of eastOffsetsM) {
      const frames = createFrames(200, index => ({
        ...getLakePosition(x, index / 2),
        sampleCount,
      }));
      await createScan({adapters, records: services.records}, frames, {
        waterId: water.id,
        name: `Pass ${x}`,
      });
    }
  });
  await openMap();
  await tapMap(getLakePosition(0, 50));
}

async function getOpenedPlayback() {
  await advanceTime(1000);
  await advanceTime(1000);
  const {scan, player} = screen.UNSAFE_getByType(PlaybackView).props;
  return {name: scan.name, frameIndex: player.cursorIndex};
}

test('the only ping nearby opens playback, paused there', async () => {
  await tapBesideScans([4, 60]);
  await waitForText(/2025.* · 3\.0 m deep · 4 m away$/);

  await press('See the echo');

  expect(await getOpenedPlayback()).toEqual({name: 'Pass 4', frameIndex: 100});
});

test('several scans nearby are offered in a list', async () => {
  await tapBesideScans([-9, 4]);
  await waitForText('2 scans · 3.0 m deep · 4 m away');

  await press('See the echo');
  await waitForText('3.0 m deep · 9 m away · Pass -9');
  await press(/2025/);

  expect(await getOpenedPlayback()).toEqual({name: 'Pass -9', frameIndex: 100});
});

test('a point far from every track says why it has no echo', async () => {
  await tapBesideScans([-40, 40]);

  expect(await screen.findByText('None recorded within 25 m')).toBeTruthy();
});

test('a water without echoes offers none', async () => {
  await tapBesideScans([2], 0);
  await waitForText('3.0 m deep');
  await advanceTime(1000);

  expect(screen.queryByText('See the echo')).toBeNull();
});
