import {createDevice} from '../../../models/device';
import {addCleanup} from '../../support/cleanup';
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
