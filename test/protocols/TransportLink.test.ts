import {ConnectionError} from '../../models/connectionError';
import {Emitter} from '../../models/emitter';
import {TransportLink} from '../../protocols/TransportLink';

const OPTIONS = {
  endpoint: {type: 'udp', host: '127.0.0.1', port: 10_110},
  getBoatSettings: () => ({outputChannels: null}),
};

function createFixture({start = async () => ({id: 'A'}), ...protocol} = {}) {
  const received = new Emitter();
  const closed = new Emitter();
  const transport = {
    onData: received.subscribe,
    onClose: closed.subscribe,
    close: jest.fn(),
  };
  const session = {start, receive: jest.fn(), close: jest.fn()};
  const udp = {connect: jest.fn(async () => transport)};
  const link = new TransportLink(
    {...protocol, createSession: () => session},
    {udp},
  );
  const handleClose = jest.fn();
  link.onClose(handleClose);
  return {link, udp, transport, session, received, closed, handleClose};
}

test('disconnect releases everything once', async () => {
  const {link, transport, session, received, closed} = createFixture();
  await link.connect(OPTIONS);
  link.disconnect();
  link.disconnect();
  expect(session.close).toHaveBeenCalledTimes(1);
  expect(transport.close).toHaveBeenCalledTimes(1);
  expect(received.listenerCount + closed.listenerCount).toBe(0);
});

test('disconnect fires no close event', async () => {
  const {link, handleClose} = createFixture();
  await link.connect(OPTIONS);
  link.disconnect();
  expect(handleClose).not.toHaveBeenCalled();
});

describe('a closed transport', () => {
  let link;
  let closed;
  let handleClose;

  beforeEach(async () => {
    ({link, closed, handleClose} = createFixture());
    await link.connect(OPTIONS);
    closed.emit();
  });

  test('fires the close event', () => {
    expect(handleClose).toHaveBeenCalledTimes(1);
  });

  test('fails later commands', async () => {
    await expect(link.send({type: 'go'})).rejects.toMatchObject({
      failure: 'disconnected',
    });
  });
});

test('disconnect while opening rejects connect and closes the late transport', async () => {
  const {link, transport} = createFixture();
  const connection = link.connect(OPTIONS);
  link.disconnect();
  await expect(connection).rejects.toBeInstanceOf(ConnectionError);
  await new Promise(resolve => setTimeout(resolve));
  expect(transport.close).toHaveBeenCalledTimes(1);
});

test.each([
  [new ConnectionError('notABoat'), 'notABoat'],
  [new Error('Handshake timeout'), 'unreachable'],
])(
  'a handshake that fails with %s closes the transport',
  async (error, failure) => {
    const {link, transport} = createFixture({
      start: () => Promise.reject(error),
    });
    await expect(link.connect(OPTIONS)).rejects.toMatchObject({failure});
    expect(transport.close).toHaveBeenCalledTimes(1);
  },
);

test('binds the remote UDP port when the protocol requires it', async () => {
  const {link, udp} = createFixture({bindsRemoteUdpPort: true});
  await link.connect(OPTIONS);
  expect(udp.connect).toHaveBeenCalledWith('127.0.0.1', 10_110, 10_110);
});

test('refuses Bluetooth for a protocol without a profile', async () => {
  const endpoint = {type: 'ble', peripheralId: 'A'};
  await expect(
    createFixture().link.connect({...OPTIONS, endpoint}),
  ).rejects.toMatchObject({failure: 'incompatible'});
});
