import {DRONEBRIDGE_UDP_ENDPOINT} from '../../protocols/mavlink/endpoints';
import {advanceTime} from '../support/fakeTimers';
import {setUpHardware} from './setUpHardware';

const fixture = setUpHardware();

test('the simulated bridge answers only 8 source ports', async () => {
  const {host, port} = DRONEBRIDGE_UDP_ENDPOINT;
  let answeredCount = 0;
  for (let index = 0; index < 10; index++) {
    const transport = await fixture.simulation.adapters.udp.connect(host, port);
    const handleData = jest.fn();
    transport.onData(handleData);
    await advanceTime(1100);
    transport.close();
    answeredCount += Math.sign(handleData.mock.calls.length);
  }
  expect(answeredCount).toBe(8);
});

test('a MAVLink bridge answers after more connections than it has client slots', async () => {
  for (let index = 0; index < 10; index++) {
    const {link, info} = await fixture.connect('ardupilotBoat');
    expect(info.kind).toBe('boat');
    link.disconnect();
  }
});
