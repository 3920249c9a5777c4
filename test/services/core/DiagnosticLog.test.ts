import {logEvent} from '../../../models/log';
import {createTestServices} from '../../support/createTestServices';
import {waitUntil} from '../../support/fakeTimers';
import {connectBoat} from '../boat/boatHarness';

async function readLines({diagnosticLog}) {
  return (await diagnosticLog.getText()).split('\n');
}

describe('after a trip with a lost link', () => {
  let text;

  beforeEach(async () => {
    const harness = await connectBoat();
    await harness.startRoute();
    await harness.loseLink();
    harness.services.autopilot.stop();
    await harness.restoreLink();
    await waitUntil(() => harness.getPhase() === 'idle');
    await harness.endVisit();
    await harness.restartApp();
    text = await harness.services.diagnosticLog.getText();
  });

  it('holds the connection transitions of the previous launch', () => {
    expect(text.match(/(?<=boat's link is )\w+/g)).toEqual([
      'connected',
      'lost',
      'connected',
    ]);
  });

  it('holds the mission transitions of the previous launch', () => {
    expect(text.match(/(?<=Mission \w+ → )\w+/g)).toEqual([
      'starting',
      'running',
      'checking',
      'stopping',
      'idle',
    ]);
  });

  it('holds no position', () => {
    expect(text).not.toMatch(/52\.4|13\.6\d+[^\dZ]/);
  });
});

describe('a message', () => {
  let services;

  beforeEach(async () => {
    ({services} = await createTestServices());
  });

  it.each([
    ['{"lat":52.4381,"lon":-13.648}', '{"lat":#,"lon":-#}'],
    ['row 52,438100;13,648200', 'row #;#'],
    ['x 524381000', 'x #'],
    ['192.168.210.1:5760', '192.168.210.1:5760'],
  ])('that quotes %s is stored as %s', async (quoted, expected) => {
    logEvent('Failed', new Error(quoted));
    expect((await readLines(services)).at(-1)).toContain(`Error: ${expected}`);
  });

  it('includes the cause of its error', async () => {
    logEvent('Failed', new Error('outer', {cause: new Error('inner')}));
    expect((await readLines(services)).at(-1)).toMatch(/outer.*inner/);
  });

  it('is stored once when it repeats', async () => {
    const {length} = await readLines(services);
    logEvent('Repeated');
    logEvent('Repeated');
    expect(await readLines(services)).toHaveLength(length + 1);
  });

  it('displaces the oldest one beyond 500 lines', async () => {
    for (let index = 0; index < 600; index++) {
      logEvent(`Message ${index}`);
    }
    const lines = await readLines(services);
    expect([lines.length, lines.at(-1)]).toEqual([
      500,
      expect.stringContaining('Message 599'),
    ]);
  });
});
