import {createDevice} from '../../../models/device';
import {addCleanup} from '../../support/cleanup';
import {advanceTime, installFakeTimers} from '../../support/fakeTimers';
import {
  BOAT_ADDRESS,
  BOAT_INFO,
  createConnectionFixture,
} from './createConnectionFixture';

const OTHER_INFO = {...BOAT_INFO, id: 'boat-2'};
const OTHER_BOAT = createDevice(
  OTHER_INFO,
  {...BOAT_ADDRESS, endpoint: {type: 'ble', peripheralId: 'peripheral-2'}},
  null,
);
const FIRST_BOAT_CONNECTED = {state: 'connected', device: {id: 'boat-1'}};

let fixture;
let connections;

beforeEach(async () => {
  fixture = await createConnectionFixture();
  ({connections} = fixture);
  addCleanup(() => connections.dispose());
  await connections.connect(BOAT_ADDRESS);
  fixture.respond = () => OTHER_INFO;
});

it('keeps the connected boat when the other one does not answer', async () => {
  fixture.failAttempts();

  await expect(connections.connect(OTHER_BOAT)).rejects.toThrow();

  expect(fixture.links[0].isDisconnected).toBe(false);
  expect(fixture.getBoat()).toMatchObject(FIRST_BOAT_CONNECTED);
});

it('replaces the connected boat when the other one answers', async () => {
  await connections.connect(OTHER_BOAT);

  expect(fixture.links.map(link => link.isDisconnected)).toEqual([true, false]);
  expect(fixture.events.slice(1)).toEqual([
    {kind: 'boat', reason: 'user'},
    {kind: 'boat', isReconnection: false},
  ]);
});

it("opens no second link to the connected boat's address", async () => {
  await expect(
    connections.connect({...OTHER_BOAT, address: BOAT_ADDRESS}),
  ).rejects.toMatchObject({failure: 'differentDevice'});

  expect(fixture.getLink().options).toBeNull();
});

it.each([
  ['a mission starts', () => connections.send('boat', {type: 'go'})],
  ['a mission resumes', () => connections.send('boat', {type: 'resume'})],
  ['Stop is sent', () => connections.send('boat', {type: 'abort'})],
  ['it is driven', () => connections.send('boat', {type: 'joystick'})],
  ['it is updated', () => connections.send('boat', {type: 'firmwareBegin'})],
  ['Stop retries it', () => connections.resume(fixture.getBoat().device)],
  ['it is chosen again', () => connections.connect(fixture.getBoat().device)],
  ['the other one is forgotten', () => connections.forget('boat-2')],
])(
  'keeps the connected boat when %s during the attempt',
  async (_, interrupt) => {
    const result = connections.connect(OTHER_BOAT);
    interrupt();

    await expect(result).rejects.toThrow();
    expect(fixture.getBoat()).toMatchObject(FIRST_BOAT_CONNECTED);
  },
);

it.each(['setHome', 'holdNearHome', 'suspendDriving'])(
  'continues the attempt after the automatic command %s',
  async type => {
    const result = connections.connect(OTHER_BOAT);
    await connections.send('boat', {type});

    expect(await result).toMatchObject({id: 'boat-2'});
  },
);

it('keeps the connected boat when one with its ID does not answer at another address', async () => {
  fixture.failAttempts();

  await expect(
    connections.connect({...OTHER_BOAT, reportedId: 'boat-1'}),
  ).rejects.toThrow();

  expect(fixture.getBoat()).toMatchObject(FIRST_BOAT_CONNECTED);
});

it.each([
  ['saved', {...OTHER_BOAT, address: BOAT_ADDRESS}],
  ['new', BOAT_ADDRESS],
])(
  'finds a %s boat at the same address after a suspension, in which the network may have changed',
  async (_, target) => {
    fixture.getLink().emitStatus({connected: true});
    fixture.setForeground(false);
    fixture.setForeground(true);

    expect(await connections.connect(target)).toMatchObject({id: 'boat-2'});
  },
);

describe('a boat on UDP after a suspension', () => {
  beforeEach(async () => {
    installFakeTimers();
    connections.disconnect('boat');
    fixture.respond = () => BOAT_INFO;
    await connections.connect({
      protocol: 'mavlink',
      endpoint: {type: 'udp', host: '127.0.0.1', port: 14550},
    });
    fixture.setForeground(false);
  });

  it('is not connected when another boat answers at its address', async () => {
    fixture.respond = () => OTHER_INFO;
    fixture.setForeground(true);
    await advanceTime();

    expect(fixture.getBoat()).toMatchObject({
      state: 'lost',
      failure: 'differentDevice',
    });
  });

  it('is connected at once when it answers itself', async () => {
    fixture.setForeground(true);
    await advanceTime();

    expect(fixture.getBoat()).toMatchObject(FIRST_BOAT_CONNECTED);
  });
});
