import {Skia} from '@shopify/react-native-skia';
import {fireEvent, screen} from '@testing-library/react-native';
import {Profiler} from 'react';

import {connectDevice} from '../../support/connectDevice';
import {createFrames} from '../../support/createFrames';
import {getLakePosition} from '../../support/createRecord';
import {createScan} from '../../support/createScan';
import {createTestEnvironment} from '../../support/createTestEnvironment';
import {advanceTime} from '../../support/fakeTimers';
import {openTab, press, renderApp, runInApp} from '../../support/renderApp';
import {sendBoat} from '../../support/startMission';
import '../echogram/allowSkiaGradients';
import {openLive, touchButton} from '../live/liveHelpers';
import {createSurveyedWater, layOutMaps, openMap} from '../map/mapDriver';
import {openSettingsRow, pauseFileMethod} from '../transfer/support';

const OFFER_TITLE = 'Put your phone away';
const RESTRICTION_NOTE = 'Stay in Leadline during trips and recordings.';

async function renderOnPhone(platform, permissions) {
  const environment = await createTestEnvironment();
  environment.phone.store.setState(state => ({
    platform,
    permissions: {...state.permissions, ...permissions},
  }));
  return renderApp({environment});
}

async function renderProfiledApp() {
  const onCommit = jest.fn();
  const app = await renderApp({
    wrapper: ({children}) => (
      <Profiler id="app" onRender={onCommit}>
        {children}
      </Profiler>
    ),
  });
  return {...app, onCommit};
}

function layOutEchogram() {
  return runInApp(() =>
    fireEvent(screen.getByLabelText('Sonar picture'), 'layout', {
      nativeEvent: {layout: {width: 390, height: 300}},
    }),
  );
}

describe.each([
  ['Live', layOutEchogram],
  ['Map', layOutMaps],
])('with %s open', (tabName, layOutPictures) => {
  it('does no UI work until the app returns', async () => {
    const app = await renderProfiledApp();
    const {onCommit, phone, services, simulation} = app;
    await connectDevice(app, 'fullBoat');
    await createSurveyedWater(app);
    const recordPicture = jest.spyOn(Skia, 'PictureRecorder').mockClear();
    await openTab(tabName);
    await layOutPictures();
    await runInApp(() => {
      services.recorder.start();
      const target = getLakePosition(0, 17);
      return sendBoat(services, {target, hopperIndexes: [0]});
    });
    await advanceTime(1000);
    expect(recordPicture).toHaveBeenCalled();

    await runInApp(() => phone.setForeground(false));
    onCommit.mockClear();
    recordPicture.mockClear();
    await advanceTime(20_000);
    simulation.setFailure('signalLoss', true);
    await advanceTime(12_000);
    expect(onCommit).not.toHaveBeenCalled();
    expect(recordPicture).not.toHaveBeenCalled();

    await runInApp(() => phone.setForeground(true));
    expect(screen.getByText(/has stopped answering/)).toBeOnTheScreen();
  });
});

it("renders a backup's outcome only on return", async () => {
  const {onCommit, phone, services} = await renderProfiledApp();
  await runInApp(() => createScan(services, createFrames(12)));
  await openSettingsRow('Back up and restore');
  // The backup waits behind this until the phone is locked.
  services.workspace.run(
    () => new Promise(resolve => setTimeout(resolve, 3000)),
  );
  await press('Save');
  await advanceTime(2000);
  await runInApp(() => phone.setForeground(false));
  onCommit.mockClear();
  await advanceTime(5000);
  expect(onCommit).not.toHaveBeenCalled();

  await runInApp(() => phone.setForeground(true));
  expect(screen.getByText(/^Backup made/)).toBeOnTheScreen();
});

it('does not render when a toast times out', async () => {
  const {onCommit, phone, services} = await renderProfiledApp();
  await runInApp(() =>
    services.scanLibrary.store.setState({recoveredCount: 1}),
  );
  await runInApp(() => phone.setForeground(false));
  onCommit.mockClear();
  await advanceTime(10_000);
  expect(onCommit).not.toHaveBeenCalled();
});

it('shows a toast from the background after an older one has timed out', async () => {
  const app = await renderApp();
  const {phone, services} = app;
  await connectDevice(app, 'wifiSonar');
  await runInApp(() => {
    services.recorder.start();
    services.scanLibrary.store.setState({recoveredCount: 1});
  });
  await runInApp(() => phone.setForeground(false));
  await advanceTime(2000);
  await runInApp(() => services.recorder.stop());
  await advanceTime(8000);
  await runInApp(() => phone.setForeground(true));
  expect(screen.getByRole('button', {name: 'Play'})).toBeOnTheScreen();
});

it.each([
  ['ios', 1],
  ['android', 0],
])(
  "a backup's progress on %s has %i note of a pause",
  async (platform, count) => {
    const app = await renderOnPhone(platform);
    await openSettingsRow('Back up and restore');
    pauseFileMethod(app, 'remove');
    await press('Share');
    expect(screen.queryAllByText(/This pauses while/)).toHaveLength(count);
  },
);

describe('before a trip or recording', () => {
  it.each([
    ['Live', () => openTab('Live')],
    ['Map', openMap],
  ])('%s shows an acknowledged restriction', async (_, openScreen) => {
    const app = await renderOnPhone('ios', {location: 'refused'});
    await runInApp(() =>
      app.services.currentWater.create('Pond', getLakePosition(0, 0)),
    );
    await connectDevice(app, 'wifiSonar');
    await openScreen();
    expect(screen.queryByText(RESTRICTION_NOTE)).toBeNull();
    await press('OK');
    expect(screen.getByText(RESTRICTION_NOTE)).toBeOnTheScreen();
  });

  it('Live has no note without a restriction', async () => {
    await openLive('wifiSonar');
    expect(screen.queryByText(RESTRICTION_NOTE)).toBeNull();
  });
});

it('cancels a hold that a lock interrupts', async () => {
  const {device, phone} = await openLive();
  await touchButton('Release left hopper');
  await runInApp(() => phone.setForeground(false));
  await advanceTime(2000);
  expect(device.boat.releaseCounts).toEqual([0, 0]);
});

describe('the notification permission', () => {
  it('is explained with the first connection', async () => {
    const app = await renderOnPhone('android', {notifications: 'unasked'});
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
    await connectDevice(app, 'basicBoat');
    expect(app.phone.getNotifications()).toEqual([]);
    await press('Allow notifications');
    expect(app.phone.getNotifications()).toHaveLength(1);
  });

  it('is not offered again after Not now', async () => {
    const app = await renderOnPhone('android', {notifications: 'unasked'});
    await connectDevice(app, 'basicBoat');
    await press('Not now');
    await connectDevice(await app.restart(), 'basicBoat');
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  it('leads to the system settings after a refusal', async () => {
    const {phone} = await renderOnPhone('ios', {notifications: 'refused'});
    await openTab('Settings');
    await press('Sounds and alarms');
    await press('Allow notifications');
    await press('Open settings');
    expect(phone.openedSettings).toEqual(['app']);
  });
});

it('asks for location when an iPhone connects by Wi-Fi', async () => {
  const app = await renderOnPhone('ios', {location: 'unasked'});
  await connectDevice(app, 'wifiSonar');
  await press('Allow location');
  expect(screen.queryByText(/^Keep Leadline on screen/)).toBeNull();
});

it('tests an alarm from Settings', async () => {
  const {phone} = await renderApp();
  await openTab('Settings');
  await press('Sounds and alarms');
  await press('Play: Boat stuck');
  expect(phone.playedSounds).toEqual(['stuck']);
});
