import {REPEATED_LINK_ALERT_DELAY_MS} from '../../../services/background/raiseLinkAlerts';
import {MAX_ALARM_DURATION_MS} from '../../../services/background/SoundService';
import {getLakePosition} from '../../support/createRecord';
import {
  advanceTime,
  waitUntil,
  waitUntilSettled,
} from '../../support/fakeTimers';
import {sendBoat} from '../../support/startMission';
import {startOnTrip, startWithBoat} from './startPhone';

let app;

async function interruptLink(durationMs) {
  app.setSignalLoss(true);
  await advanceTime(durationMs);
  app.setSignalLoss(false);
  await waitUntil(() => app.getLinkState() === 'connected');
  await advanceTime(3000);
}

describe.each([
  {platform: 'android', protocol: 'mavlink', refusedPermissions: []},
  {
    platform: 'android',
    protocol: 'leadline',
    refusedPermissions: ['notifications'],
  },
  {platform: 'ios', protocol: 'mavlink', refusedPermissions: []},
  {platform: 'ios', protocol: 'leadline', refusedPermissions: ['location']},
])(
  'a lost link on locked $platform with $protocol, refused $refusedPermissions',
  options => {
    beforeEach(async () => {
      app = await startOnTrip(options);
      await app.lock(40_000);
    });

    it('sounds once', async () => {
      await interruptLink(20_000);
      expect(app.phone.playedSounds).toEqual(['linkLost']);
    });

    it('stays shown on return', async () => {
      app.setSignalLoss(true);
      await advanceTime(20_000);
      await app.unlock();
      expect(app.getAlertKinds()).toEqual(['linkLost']);
    });

    it('is explained on return when the link is back', async () => {
      await interruptLink(20_000);
      await app.unlock();
      expect(app.getAlertKinds()).toContain('linkRestored');
    });
  },
);

describe('an alarm', () => {
  beforeEach(async () => {
    app = await startOnTrip();
    app.setSignalLoss(true);
    await app.lock(12_000);
  });

  it('repeats until its time limit', async () => {
    await advanceTime(MAX_ALARM_DURATION_MS - 5000);
    expect(app.getPhone().sound).toEqual({name: 'linkLost', isLooping: true});
    await advanceTime(5000);
    expect(app.getPhone().sound).toBeNull();
  });

  it.each([
    ['Silence', () => app.phone.pressAction('silence')],
    ['the return of the app', () => app.unlock()],
    [
      'OK',
      () => {
        const {alerts} = app.services;
        alerts.acknowledge(alerts.store.getState().alerts[0]);
      },
    ],
  ])('ends on %s', async (_, react) => {
    expect(app.getPhone().sound).not.toBeNull();
    await react();
    expect(app.getPhone().sound).toBeNull();
  });

  it('is not interrupted by a cue', () => {
    app.services.sounds.playOnce('fish');
    expect(app.getPhone().sound.name).toBe('linkLost');
  });

  it('resumes after a newer one has ended', () => {
    app.services.sounds.startAlarm('other', 'stuck');
    app.services.sounds.stopAlarm('other');
    expect(app.getPhone().sound.name).toBe('linkLost');
  });

  it('has a notification until the app returns', async () => {
    expect(app.phone.getNotifications()[0].body).toBe(
      'BB-2 has stopped answering.',
    );
    await app.unlock();
    expect(app.getPhone().notifications).toEqual({});
  });
});

it('offers Silence for an alarm that began before the lock', async () => {
  app = await startOnTrip();
  app.setSignalLoss(true);
  await advanceTime(12_000);
  await app.lock(100);
  app.phone.pressAction('silence');
  expect(app.getPhone().sound).toBeNull();
});

it('ends an alarm with the service, after which no timer would', async () => {
  app = await startWithBoat();
  app.services.sounds.startAlarm('battery', 'lowBattery');
  app.setSignalLoss(true);
  await app.lock(MAX_ALARM_DURATION_MS + 1000);
  expect(app.getPhone().sound).toBeNull();
});

it('shows no notification at a lock for an alarm that has ended', async () => {
  app = await startOnTrip();
  app.setSignalLoss(true);
  await app.lock(12_000);
  await app.unlock();
  await app.lock(100);
  expect(app.getPhone().notifications).toEqual({});
});

it('sounds for a Bluetooth link that is lost just before iOS locks', async () => {
  app = await startOnTrip({platform: 'ios', refusedPermissions: ['location']});
  app.setSignalLoss(true);
  await waitUntil(() => app.getLinkState() === 'lost');
  await app.lock(20_000);
  expect(app.phone.playedSounds).toEqual(['linkLost']);
});

it('plays an alarm once when no timer could end it', async () => {
  app = await startOnTrip({isServiceRefused: true});
  app.simulation.setFailure('lowBattery', true);
  await app.lock(9000);
  expect(app.getPhone().sound).toEqual({name: 'lowBattery', isLooping: false});
});

it('sounds a link failsafe long after a lost link', async () => {
  app = await startOnTrip();
  await interruptLink(15_000);
  await advanceTime(20_000);
  app.services.alerts.raise({
    kind: 'failsafe',
    severity: 'safety',
    cause: 'link',
  });
  expect(app.phone.playedSounds).toEqual(['linkLost', 'failsafe']);
});

describe('no alarm sounds', () => {
  it('for a link that the first retry restores', async () => {
    app = await startOnTrip();
    await interruptLink(5000);
    await advanceTime(10_000);
    expect(app.phone.playedSounds).toEqual([]);
  });

  it('for an idle boat that is switched off', async () => {
    app = await startWithBoat({protocol: 'mavlink'});
    await app.lock(2000);
    app.setSignalLoss(true);
    await advanceTime(30_000);
    expect(app.phone.playedSounds).toEqual([]);
  });

  it('for a launch with an old trip and no boat', async () => {
    app = await startOnTrip();
    app.phone.kill();
    app.setSignalLoss(true);
    await app.unlock();
    await advanceTime(30_000);
    expect(app.phone.playedSounds).toEqual([]);
  });

  it("for the angler's own Stop", async () => {
    app = await startOnTrip();
    app.services.autopilot.stop();
    await advanceTime(10_000);
    expect(app.phone.playedSounds).toEqual([]);
  });
});

describe('soon after a lost link', () => {
  beforeEach(async () => {
    app = await startOnTrip();
    await interruptLink(15_000);
  });

  it('another short loss is silent', async () => {
    await interruptLink(15_000);
    expect(app.phone.playedSounds).toEqual(['linkLost']);
  });

  it('a lasting loss sounds', async () => {
    await interruptLink(REPEATED_LINK_ALERT_DELAY_MS + 5000);
    expect(app.phone.playedSounds).toEqual(['linkLost', 'linkLost']);
  });
});

it('warns when a locked phone loses the sonar that it records', async () => {
  app = await startWithBoat({hasPings: true});
  app.services.recorder.start();
  await app.lock(2000);
  app.setSignalLoss(true);
  await advanceTime(15_000);
  expect(app.phone.playedSounds).toEqual(['warning']);
});

it.each([
  ['on a trip', startOnTrip, true],
  ['at Home', startWithBoat, false],
])('sounds a low battery %s', async (_, start, isLooping) => {
  app = await start();
  app.simulation.setFailure('lowBattery', true);
  await waitUntil(() => app.getPhone().sound);
  expect(app.getPhone().sound).toEqual({name: 'lowBattery', isLooping});
});

it('sounds a stuck boat', async () => {
  app = await startOnTrip();
  await app.lock(20_000);
  jest.spyOn(app.boat.physics, 'step').mockImplementation();
  await waitUntil(() => app.getPhone().sound);
  expect(app.getPhone().sound).toEqual({name: 'stuck', isLooping: true});
});

it.each([
  [true, ['release', 'arrival']],
  [false, []],
])(
  'with tripSounds %s, a baiting trip plays %j',
  async (tripSounds, expected) => {
    app = await startWithBoat();
    await app.services.settings.update({tripSounds});
    const target = getLakePosition(0, 17);
    await waitUntilSettled(
      sendBoat(app.services, {target, hopperIndexes: [0]}),
    );
    await app.lock(45_000);
    expect(app.phone.playedSounds).toEqual(expected);
  },
);
