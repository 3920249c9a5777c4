import {v4 as createUuid} from 'uuid';
import {createStore} from 'zustand/vanilla';

import {logEvent} from '../../models/log';
import {isTimedOut, type Visit, VISIT_TIMEOUT_MS} from '../../models/visit';
import type {CoreServices} from '../core';
import type {VisitTable} from '../database/VisitTable';
import type {RodServices} from '../rods';

/** An action's record is dated a moment before the action is reported. */
const START_MARGIN_MS = 1000;
/** More than fit into the time that a rod counts as out. */
const RECENT_VISIT_COUNT = 10;

/** Something that the angler did at a water. */
export interface Activity {
  waterId: string | null;
  timeMs: number;
  /** For a fish, how long its bait was out. The angler has stayed that long, whatever timed out meanwhile. */
  stayDurationMs?: number;
}

/** Starts a visit with the first activity at a water, and ends it by hand, on a timeout or at another water. */
export class VisitService {
  /** The unfinished visit. */
  readonly store = createStore<{visit: Visit | null}>(() => ({visit: null}));
  private recentVisits: Visit[] = [];
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly dependencies: CoreServices & RodServices) {
    const {adapters, disposer, records} = dependencies;
    disposer.add(() => clearTimeout(this.timer));
    disposer.add(this.store.subscribe(({visit}) => this.restartTimer(visit)));
    disposer.add(records.onChange(kind => kind === 'visits' && this.load()));
    // The timer is late after the phone has slept.
    disposer.add(adapters.appState.onChange(() => this.load()));
  }

  /** Reads the unfinished visit, and ends it if it has timed out. Never rejects. */
  async load(): Promise<void> {
    const {records} = this.dependencies;
    try {
      this.recentVisits = await records.visits.list({
        limit: RECENT_VISIT_COUNT,
      });
      const visit = await records.visits.findUnfinished();
      const isOver = visit && isTimedOut(visit.lastActivityAt, Date.now());
      this.store.setState({visit: isOver ? null : visit});
      if (isOver) {
        await endAtLastActivity(records.visits, visit);
      }
    } catch (error) {
      logEvent('Failed to load the unfinished visit', error);
    }
  }

  /** Whether the angler has been active at another water than `waterId` after `time`. */
  hasLeftSince(waterId: string, time: string): boolean {
    return this.recentVisits.some(
      visit => visit.waterId !== waterId && visit.lastActivityAt > time,
    );
  }

  /** Never rejects: after a failed write, the next activity starts the visit. */
  async reportActivity(activity: Activity): Promise<void> {
    const site = this.dependencies.launchSites.store.getState().selectedSite;
    const launchSiteId = site?.waterId === activity.waterId ? site.id : null;
    try {
      await this.dependencies.records.transaction(async ({visits}) => {
        await applyActivity(visits, activity, launchSiteId);
        await mergeStay(visits, activity);
      });
      await this.load();
    } catch (error) {
      logEvent('Failed to save the visit', error);
    }
  }

  /** The angler has packed up, so the water's rods no longer count as baited. */
  async end({id, waterId, lastActivityAt}: Visit): Promise<void> {
    const endMs = Math.max(Date.now(), Date.parse(lastActivityAt));
    await this.dependencies.records.transaction(async ({rods, visits}) => {
      await visits.update(id, {endedAt: new Date(endMs).toISOString()});
      for (const rod of await rods.list({waterId})) {
        await rods.update(rod.id, {baitedAt: null});
      }
    });
    await this.load();
  }

  private restartTimer(visit: Visit | null): void {
    clearTimeout(this.timer);
    if (visit) {
      const timeoutAtMs = Date.parse(visit.lastActivityAt) + VISIT_TIMEOUT_MS;
      this.timer = setTimeout(() => this.load(), timeoutAtMs - Date.now());
    }
  }
}

function endAtLastActivity(visits: VisitTable, visit: Visit): Promise<unknown> {
  return visits.update(visit.id, {endedAt: visit.lastActivityAt});
}

async function applyActivity(
  visits: VisitTable,
  {waterId, timeMs}: Activity,
  launchSiteId: string | null,
): Promise<void> {
  const time = new Date(timeMs).toISOString();
  // A late report, such as a release that is confirmed after a link gap, is no sign of a stay.
  if (isTimedOut(time, Date.now()) || (await visits.findAt(time))?.endedAt) {
    return;
  }
  const visit = await visits.findUnfinished();
  if (visit?.waterId === waterId && !isTimedOut(visit.lastActivityAt, timeMs)) {
    await visits.update(visit.id, {
      launchSiteId: launchSiteId ?? visit.launchSiteId,
      startedAt: time < visit.startedAt ? time : visit.startedAt,
      lastActivityAt: time > visit.lastActivityAt ? time : visit.lastActivityAt,
    });
    return;
  }
  if (visit) {
    await endAtLastActivity(visits, visit);
  }
  await visits.save({
    id: createUuid(),
    waterId,
    launchSiteId,
    startedAt: new Date(timeMs - START_MARGIN_MS).toISOString(),
    lastActivityAt: time,
    endedAt: null,
    waterTempC: null,
    waterTempAt: null,
  });
}

/** Merges the visits during `stayDurationMs` into the unfinished one. */
async function mergeStay(
  visits: VisitTable,
  {waterId, timeMs, stayDurationMs}: Activity,
): Promise<void> {
  if (!stayDurationMs) {
    return;
  }
  const startMs = timeMs - stayDurationMs - START_MARGIN_MS;
  const [latest, ...earlierVisits] = (
    await visits.list({waterId, limit: RECENT_VISIT_COUNT})
  ).filter(visit => Date.parse(visit.lastActivityAt) >= startMs);
  for (const {id, startedAt} of earlierVisits) {
    if (latest.endedAt === null && Date.parse(latest.startedAt) <= timeMs) {
      await visits.remove(id);
      await visits.update(latest.id, {startedAt});
    }
  }
}
