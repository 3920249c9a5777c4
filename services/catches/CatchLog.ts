import {createStore} from 'zustand/vanilla';

import type {CatchRecord} from '../../models/catchRecord';
import type {RodWithSpot} from '../../models/rod';
import {StoredValue} from '../common/StoredValue';
import type {Tables} from '../database/Records';
import {
  type CatchDraft,
  catchDraftSchema,
  createCatchDraft,
  type DraftDependencies,
} from './createCatchDraft';

/** A catch that is typed in sooner than this was typed in at the water. */
const MAX_ON_SITE_DELAY_MS = 30 * 60_000;

/** Saves and deletes catches, with their effects on rods, visits and photos. */
export class CatchLog {
  /** The fish that is being logged. It survives a restart. */
  readonly store = createStore<{draft: CatchDraft | null}>(() => ({
    draft: null,
  }));

  private readonly storedDraft: StoredValue<CatchDraft>;

  constructor(private readonly dependencies: DraftDependencies) {
    const {keyValue} = dependencies.adapters;
    this.storedDraft = new StoredValue(
      keyValue,
      'catchDraft',
      catchDraftSchema,
    );
  }

  /** Reopens a draft that the last run neither saved nor discarded. */
  async restoreDraft(): Promise<void> {
    const draft = await this.storedDraft.load();
    if (draft) {
      const saved = await this.dependencies.records.catches.get(
        draft.record.id,
      );
      this.setDraft(saved ? null : draft);
    }
  }

  createDraft(rod: RodWithSpot | null): CatchDraft {
    return createCatchDraft(this.dependencies, rod);
  }

  openDraft(rod: RodWithSpot | null): void {
    this.setDraft(this.createDraft(rod));
  }

  closeDraft(): void {
    this.setDraft(null);
  }

  /** Rejects when storage fails, and `draft` is then the open one. */
  async saveDraft(draft: CatchDraft): Promise<void> {
    try {
      await this.saveLanded(draft.record);
    } catch (error) {
      this.setDraft({...draft, hasSaveFailed: true});
      throw error;
    }
    this.closeDraft();
  }

  /** Saves a catch that was added by hand, for any date. */
  add(record: CatchRecord): Promise<void> {
    return Date.now() - Date.parse(record.caughtAt) < MAX_ON_SITE_DELAY_MS
      ? this.saveLanded(record)
      : this.save(record);
  }

  async save(record: CatchRecord): Promise<void> {
    await this.dependencies.records.transaction(tables =>
      saveCatch(tables, record),
    );
  }

  async remove(id: string): Promise<void> {
    const {journal, records} = this.dependencies;
    const photos = await records.photos.listByCatch(id);
    await journal.run(
      photos.map(photo => photo.filePath),
      () => records.catches.remove(id),
    );
  }

  private setDraft(draft: CatchDraft | null): void {
    this.store.setState({draft});
    this.storedDraft.save(draft);
  }

  /** Saves a fish that was just caught. Its rod no longer counts as baited. */
  private async saveLanded(record: CatchRecord): Promise<void> {
    const {records, visits} = this.dependencies;
    const {waterId} = await records.transaction(async tables => {
      await clearBait(tables, record);
      return saveCatch(tables, record);
    });
    await visits.reportActivity({
      waterId,
      timeMs: Date.parse(record.caughtAt),
      stayDurationMs: 1000 * (record.baitDurationS ?? 0),
    });
  }
}

/** A water, spot or launch site that has been deleted meanwhile becomes null. */
async function saveCatch(
  tables: Tables,
  record: CatchRecord,
): Promise<CatchRecord> {
  const findId = async (
    kind: 'waters' | 'spots' | 'launchSites',
    id: string | null,
  ): Promise<string | null> =>
    id !== null && (await tables[kind].get(id)) ? id : null;
  const saved = {
    ...record,
    waterId: await findId('waters', record.waterId),
    spotId: await findId('spots', record.spotId),
    launchSiteId: await findId('launchSites', record.launchSiteId),
  };
  await tables.catches.save(saved);
  return saved;
}

/** Leaves a rod that has been baited again since the catch. */
async function clearBait(
  {rods}: Tables,
  {waterId, rodNumber, caughtAt}: CatchRecord,
): Promise<void> {
  const rod = (await rods.list({waterId})).find(
    ({number}) => number === rodNumber,
  );
  if (rod?.baitedAt && rod.baitedAt <= caughtAt) {
    await rods.update(rod.id, {baitedAt: null});
  }
}
