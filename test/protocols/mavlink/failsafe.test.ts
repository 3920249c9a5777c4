import {ROVER_MODE} from '../../../protocols/mavlink/constants';
import {advanceTime} from '../setUpHardware';
import {setUpBoat} from './setUpBoat';

const fixture = setUpBoat();

function setParameters(values) {
  const {parameters} = fixture.simulation.devices.ardupilotBoat.rover;
  Object.entries({FS_GCS_ENABLE: 0, FS_ACTION: 2, ...values}).forEach(([name, value]) =>
    parameters.set(name, value),
  );
}

test.each([
  [{}, 'none'],
  [{FS_GCS_ENABLE: 1}, 'stop'],
  [{FS_GCS_ENABLE: 1, FS_ACTION: 1}, 'return'],
  [{FS_GCS_ENABLE: 1, FS_ACTION: 0}, 'none'],
  [{FS_GCS_ENABLE: 2}, 'none'],
  [{FS_GCS_ENABLE: 1, FS_ACTION: 9}, 'unknown'],
  [{FS_GCS_ENABLE: 1, MAV_GCS_SYSID: 200}, 'unknown'],
  [{FS_GCS_ENABLE: undefined}, 'unknown'],
])('%j is reported as %s', async (values, expectedAction) => {
  setParameters(values);
  expect((await fixture.connectBoat()).status.failsafe).toBe(expectedAction);
});

test.each([
  [0, 'stop'],
  [1, 'return'],
])(
  'turning it on with FS_ACTION %i gives %s',
  async (action, expectedAction) => {
    setParameters({FS_ACTION: action});
    const boat = await fixture.connectBoat();
    await boat.send({type: 'correctFindings', codes: ['linkFailsafeOff']});
    expect(boat.status.failsafe).toBe(expectedAction);
  },
);

test('a change by another ground station is followed', async () => {
  setParameters({FS_GCS_ENABLE: 1});
  const boat = await fixture.connectBoat();
  await boat.injectMessage({
    name: 'PARAM_VALUE',
    paramId: 'FS_GCS_ENABLE',
    paramValue: 0,
  });
  await advanceTime(500);
  expect(boat.status.failsafe).toBe('none');
});

test("the app's heartbeats keep it from triggering", async () => {
  setParameters({FS_GCS_ENABLE: 1});
  const boat = await fixture.startMission();
  await advanceTime(20_000);
  expect(boat.rover.mode).toBe(ROVER_MODE.AUTO);
});

test('a mission that it stopped is paused after reconnecting', async () => {
  setParameters({FS_GCS_ENABLE: 1});
  (await fixture.startMission()).link.disconnect();
  await advanceTime(10_000);
  expect((await fixture.connectBoat()).status).toMatchObject({
    autopilotState: 'paused',
    waypointIndex: 1,
  });
});

test('its return is a running mission without waypoints, which pauses and resumes as a return', async () => {
  setParameters({FS_GCS_ENABLE: 1, FS_ACTION: 1});
  (await fixture.startMission()).link.disconnect();
  await advanceTime(8000);
  const boat = await fixture.connectBoat();
  expect(boat.status).toMatchObject({
    autopilotState: 'running',
    waypointIndex: null,
  });
  await boat.send({type: 'pause'});
  await boat.send({type: 'resume'});
  expect(boat.rover.mode).toBe(ROVER_MODE.RTL);
});
