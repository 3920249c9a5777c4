import {z} from 'zod';
import {shallow} from 'zustand/vanilla/shallow';

import type {KeyValueAdapter} from '../../adapters/storage';
import {
  baitReleaseSchema,
  createReleases,
  markPendingUnconfirmed,
} from '../../models/baitRelease';
import {FAILSAFE_ACTIONS} from '../../models/boatStatus';
import {isSessionExpired} from '../../models/home';
import {
  type Mission,
  missionSchema,
  UNKNOWN_MISSION,
} from '../../models/mission';
import {
  createMissionState,
  type MissionState,
  STOP_CAUSES,
} from '../../models/missionState';
import {positionSchema} from '../../models/position';
import {reduceMission} from '../../models/reduceMission';
import {StoredValue} from '../common/StoredValue';

const singleHopperMissionSchema = missionSchema.extend({
  waypoints: z.array(
    positionSchema
      .extend({hopperIndex: z.number().nullable()})
      .transform(({hopperIndex, ...position}) => ({
        ...position,
        hopperIndexes: hopperIndex === null ? [] : [hopperIndex],
      })),
  ),
});

/** Before paths were planned, the spot of Send boat was always waypoint 1. */
function addTurnIndex(mission: Mission): Mission {
  return mission.kind === 'sendBoat' && mission.waypoints.length > 2
    ? {...mission, turnIndex: 1}
    : mission;
}

const storedStateSchema = z.object({
  deviceId: z.string(),
  phase: z.enum(['checking', 'stopping']),
  mission: missionSchema,
  stop: z
    .object({cause: z.enum(STOP_CAUSES), isAcknowledged: z.boolean()})
    .nullable(),
  releases: z.array(baitReleaseSchema),
  startedAtMs: z.number(),
  scanIds: z.array(z.string()),
  failsafe: z.enum(FAILSAFE_ACTIONS),
  isArrivalStale: z.boolean(),
  isDismissed: z.boolean(),
});

const STORED_FIELDS = storedStateSchema.keyof().options;

/** Each status copies the releases, so their values stand for them. */
function listStoredValues(state: MissionState): unknown[] {
  return STORED_FIELDS.flatMap<unknown>(field =>
    field === 'releases'
      ? state.releases.flatMap(Object.values)
      : [state[field]],
  );
}

/** A state with one hopper per waypoint. Its evidence was not per hopper, so the boat's next status supplies it. */
const singleHopperStateSchema = storedStateSchema
  .omit({releases: true, startedAtMs: true})
  .extend({mission: singleHopperMissionSchema.transform(addTurnIndex)})
  .transform(state => ({
    ...state,
    releases: markPendingUnconfirmed(createReleases(state.mission.waypoints)),
    startedAtMs: Date.now(),
  }));

const version1MissionSchema = singleHopperMissionSchema.extend({
  deviceId: z.string(),
  startedAtMs: z.number(),
});

/** Keeps each boat's mission and undelivered Stop across a restart. */
export class MissionStorage {
  private readonly storedStates: StoredValue<
    z.infer<typeof storedStateSchema>[]
  >;
  private savedValues: unknown[] | null = null;
  private savedJson = '[]';
  private lastSave = Promise.resolve(true);

  constructor(private readonly keyValue: KeyValueAdapter) {
    this.storedStates = new StoredValue(
      keyValue,
      'missions',
      z.array(storedStateSchema.or(singleHopperStateSchema)),
    );
  }

  async load(): Promise<MissionState[]> {
    const states = await this.storedStates.load();
    if (!states) {
      return this.migrateVersion1();
    }
    this.savedJson = JSON.stringify(states);
    return states.map(state => ({
      ...createMissionState(state.deviceId),
      ...state,
    }));
  }

  /** To a boat, a closed app is a lost link, so this stores the states that follow one. It writes only changes. */
  save(states: MissionState[]): void {
    const openStates = states
      .map(state => reduceMission(state, {type: 'linkClosed'}))
      .filter(state => state.mission);
    // This runs for each status, and a mission can have hundreds of waypoints.
    const values = openStates.flatMap(listStoredValues);
    if (shallow(values, this.savedValues)) {
      return;
    }
    this.savedValues = values;
    const storedStates = openStates.map(state =>
      storedStateSchema.parse(state),
    );
    const json = JSON.stringify(storedStates);
    if (json !== this.savedJson) {
      this.savedJson = json;
      this.lastSave = this.storedStates.save(
        storedStates.length > 0 ? storedStates : null,
      );
    }
  }

  /** False when the last write failed. */
  waitUntilSaved(): Promise<boolean> {
    return this.lastSave;
  }

  /** Version 1 stored one mission, and apart from it the boats with an undelivered Stop. */
  private async migrateVersion1(): Promise<MissionState[]> {
    const {keyValue} = this;
    const storedMission = new StoredValue(
      keyValue,
      'mission',
      version1MissionSchema,
    );
    const storedAborts = new StoredValue(
      keyValue,
      'pendingAborts',
      z.array(z.string()),
    );
    const states = new Map<string, MissionState>();
    const mission = await storedMission.load();
    if (mission) {
      states.set(mission.deviceId, {
        ...createMissionState(mission.deviceId),
        phase: 'checking',
        mission: addTurnIndex(missionSchema.parse(mission)),
        releases: createReleases(mission.waypoints),
        startedAtMs: mission.startedAtMs,
        isDismissed: isSessionExpired(mission.startedAtMs),
      });
    }
    for (const deviceId of (await storedAborts.load()) ?? []) {
      const state = states.get(deviceId) ?? {
        ...createMissionState(deviceId),
        mission: UNKNOWN_MISSION,
        isDismissed: true,
      };
      states.set(deviceId, reduceMission(state, {type: 'stopRequested'}));
    }
    const migratedStates = [...states.values()].map(state =>
      reduceMission(state, {type: 'linkClosed'}),
    );
    this.save(migratedStates);
    if (states.size > 0 && (await this.lastSave)) {
      await storedMission.save(null);
      await storedAborts.save(null);
    }
    return migratedStates;
  }
}
