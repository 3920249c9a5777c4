import {
  FULL_BOAT,
  LOCKED_BOAT,
} from '../../../dev/simulators/leadline/deviceModels';
import {EMPTY_STATUS} from '../../../models/boatStatus';
import {encodeMessage} from '../../../protocols/leadline/codec';
import {LeadlineSession} from '../../../protocols/leadline/LeadlineSession';
import {encodePacket} from '../../../protocols/leadline/packet';
import {getOutcome} from '../../dev/simulators/setUpSimulation';
import {advanceTime} from '../../support/fakeTimers';

const INFO_BYTES = encodeMessage({type: 'info', info: FULL_BOAT.info});
const STATUS_BYTES = encodeMessage({type: 'status', status: EMPTY_STATUS});
const FIRST_COMMAND_SEQUENCE = 2;
let context;
let session;

async function completeHandshake() {
  const handshake = session.start();
  session.receive(INFO_BYTES);
  await handshake;
}

beforeEach(() => {
  jest.useFakeTimers();
  context = {
    transport: {write: jest.fn(async () => {}), getRssi: () => -60},
    emitFrame: jest.fn(),
    emitStatus: jest.fn(),
    emitInfo: jest.fn(),
  };
  session = new LeadlineSession(context);
});

test('times out after five unanswered hello messages', async () => {
  const outcome = getOutcome(session.start());
  await advanceTime(5000);
  expect(await outcome).toBe('timeout');
  expect(context.transport.write).toHaveBeenCalledTimes(5);
});

test('reports a device with another protocol version as incompatible', async () => {
  const outcome = getOutcome(session.start());
  const payload = new Uint8Array();
  session.receive(
    encodePacket({version: 2, typeCode: 0x82, sequence: 0, payload}),
  );
  expect(await outcome).toBe('incompatible');
});

test('emits nothing before the handshake', () => {
  session.receive(STATUS_BYTES);
  expect(context.emitStatus).not.toHaveBeenCalled();
});

test('emits nothing more once a listener has closed the session', async () => {
  await completeHandshake();
  context.emitStatus.mockImplementation(() => session.close());
  session.receive(Uint8Array.of(...STATUS_BYTES, ...STATUS_BYTES));
  expect(context.emitStatus).toHaveBeenCalledTimes(1);
});

test('reads position 0,0 as no fix', async () => {
  await completeHandshake();
  const status = {...EMPTY_STATUS, lat: 0, lon: 0};
  session.receive(encodeMessage({type: 'status', status}));
  expect(context.emitStatus).toHaveBeenCalledWith({
    ...EMPTY_STATUS,
    isReleaseRefused: false,
    rssi: -60,
  });
});

test('a refusal carries the reason and text of the device', async () => {
  await completeHandshake();
  const command = session.send({type: 'go'});
  const refusal = {type: 'refusal', reason: 'other', text: 'Lid open'};
  session.receive(encodeMessage(refusal, FIRST_COMMAND_SEQUENCE));
  await expect(command).rejects.toMatchObject({
    failure: 'other',
    deviceMessage: 'Lid open',
  });
});

test('a speed is refused for a device without the capability', async () => {
  const handshake = session.start();
  session.receive(encodeMessage({type: 'info', info: LOCKED_BOAT.info}));
  await handshake;
  const waypoints = [{lat: 1, lon: 1, hopperIndex: null}];
  const upload = session.send({type: 'uploadRoute', waypoints, speedMps: 1});
  expect(await getOutcome(upload)).toBe('unsupported');
});

test('an abort between two route chunks cancels the upload', async () => {
  await completeHandshake();
  const waypoints = Array(20).fill({lat: 1, lon: 1, hopperIndex: null});
  const upload = getOutcome(session.send({type: 'uploadRoute', waypoints}));
  session.receive(
    encodeMessage({type: 'acknowledgement'}, FIRST_COMMAND_SEQUENCE),
  );
  getOutcome(session.send({type: 'abort'}));
  expect(await upload).toBe('cancelled');
});

test.each([
  [{type: 'joystick', throttle: NaN, steering: 0}, 'invalidArgument'],
  [{type: 'releaseHopper', hopperIndex: -1}, 'invalidArgument'],
  [{type: 'setArmed', armed: true}, 'unsupported'],
])('rejects %j without writing it', async (command, failure) => {
  expect(await getOutcome(session.send(command))).toBe(failure);
  expect(context.transport.write).not.toHaveBeenCalled();
});
