import {
  ACTIVATION_CODES,
  USED_ACTIVATION_CODE,
} from '../../../dev/simulators/activationCodes';
import {advanceTime} from '../../support/fakeTimers';
import {getOutcome, setUpSimulation} from './setUpSimulation';

const fixture = setUpSimulation();

test('a locked boat refuses the autopilot', async () => {
  const {link} = await fixture.connectDevice('lockedBoat');
  expect(await getOutcome(link.send({type: 'go'}))).toBe('locked');
});

test('a code unlocks only its own feature, before the acknowledgement', async () => {
  const {link, infos} = await fixture.connectDevice('lockedBoat');
  await link.send({type: 'activate', code: ACTIVATION_CODES.autopilot});
  expect(infos.map(({entitlements}) => entitlements)).toEqual([
    {sonar: 'locked', autopilot: 'active'},
  ]);
});

test('frames start when the sonar is unlocked', async () => {
  const {link, frames} = await fixture.connectDevice('lockedBoat');
  await advanceTime(1000);
  expect(frames).toHaveLength(0);
  await link.send({type: 'activate', code: ACTIVATION_CODES.sonar});
  await advanceTime(1000);
  expect(frames).toHaveLength(10);
});

test('an activation survives a reconnection', async () => {
  const {link} = await fixture.connectDevice('lockedBoat');
  await link.send({type: 'activate', code: ACTIVATION_CODES.sonar});
  link.disconnect();
  const {info} = await fixture.connectDevice('lockedBoat');
  expect(info.entitlements.sonar).toBe('active');
});

test.each([
  ['0000000000000000', 'invalidCode'],
  [USED_ACTIVATION_CODE, 'codeUsed'],
])('refuses %s with %s', async (code, failure) => {
  const {link} = await fixture.connectDevice('lockedBoat');
  expect(await getOutcome(link.send({type: 'activate', code}))).toBe(failure);
});
