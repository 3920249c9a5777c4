import {v4 as createUuid} from 'uuid';
import {z} from 'zod';
import {shallow} from 'zustand/vanilla/shallow';
import {createStore} from 'zustand/vanilla';

import {Emitter} from '../../models/emitter';
import {isSessionExpired} from '../../models/home';
import {
  findArrivalSite,
  isOfWater,
  type LaunchSite,
} from '../../models/launchSite';
import {logWarning} from '../../models/log';
import type {Position} from '../../models/position';
import {StoredValue} from '../common/StoredValue';
import type {DeviceServices} from '../connection';
import type {CoreServices} from '../core';

const selectionSchema = z.object({
  launchSiteId: z.string(),
  /** When the angler selected it; null once it no longer has to give the boat its Home. */
  homeRequestedAtMs: z.number().nullable(),
});

type Selection = z.infer<typeof selectionSchema>;

interface LaunchSiteState {
  /** Of all waters, by name. */
  sites: LaunchSite[];
  /** Null too while another water is the current one. */
  selectedSite: LaunchSite | null;
  /** The one that the phone, or else the boat, has arrived at. */
  suggestedSite: LaunchSite | null;
}

/** The launch sites, and the one that the angler fishes from. */
export class LaunchSiteService {
  readonly store = createStore<LaunchSiteState>(() => ({
    sites: [],
    selectedSite: null,
    suggestedSite: null,
  }));
  private readonly selections = new Emitter<LaunchSite>();
  /** Fires for the angler's own choice, and not for a restored one. */
  readonly onSelect = this.selections.subscribe;

  private readonly storedSelection: StoredValue<Selection>;
  private selection: Selection | null = null;
  private readonly dismissedIds = new Set<string>();

  constructor(private readonly dependencies: CoreServices & DeviceServices) {
    const {adapters, connections, currentWater, disposer, location, records} =
      dependencies;
    this.storedSelection = new StoredValue(
      adapters.keyValue,
      'launchSite',
      selectionSchema,
    );
    for (const {store} of [connections, currentWater, location]) {
      disposer.add(store.subscribe(() => this.publishState()));
    }
    disposer.add(
      records.onChange(kind => {
        if (kind === 'launchSites') {
          this.readSites().catch(error =>
            logWarning('Failed to read the launch sites', error),
          );
        }
      }),
    );
  }

  /** True from the angler's choice until `clearHomeRequest`, for one visit at most. */
  get isHomeRequested(): boolean {
    const requestedAtMs = this.selection?.homeRequestedAtMs ?? null;
    return requestedAtMs !== null && !isSessionExpired(requestedAtMs);
  }

  async restore(): Promise<void> {
    this.selection = await this.storedSelection.load();
    await this.readSites();
  }

  /** Saves a launch site on the water at `position`. */
  async create(name: string, {lat, lon}: Position): Promise<LaunchSite> {
    const {currentWater, records} = this.dependencies;
    const site = {
      id: createUuid(),
      name,
      lat,
      lon,
      waterId: await currentWater.findWaterId({lat, lon}),
      createdAt: new Date().toISOString(),
    };
    await records.launchSites.save(site);
    return site;
  }

  /** Also picks the water of `site`. Never rejects: after a failed write, it holds until the app closes. */
  async select(site: LaunchSite | null): Promise<void> {
    const {suggestedSite} = this.store.getState();
    if (suggestedSite && suggestedSite.id !== site?.id) {
      this.dismissedIds.add(suggestedSite.id);
    }
    await Promise.all([
      site?.waterId && this.dependencies.currentWater.select(site.waterId),
      this.setSelection(
        site && {launchSiteId: site.id, homeRequestedAtMs: Date.now()},
      ),
    ]);
    if (site) {
      this.selections.emit(site);
    }
  }

  /** Selects a backup's launch site, which requests no Home and starts no visit. */
  async restoreSelection(launchSiteId: string | null): Promise<void> {
    await this.setSelection(
      launchSiteId === null ? null : {launchSiteId, homeRequestedAtMs: null},
    );
  }

  /** `site` is not suggested again until the app closes. */
  dismissSuggestion(site: LaunchSite): void {
    this.dismissedIds.add(site.id);
    this.publishState();
  }

  clearHomeRequest(): void {
    if (this.selection?.homeRequestedAtMs) {
      this.setSelection({...this.selection, homeRequestedAtMs: null});
    }
  }

  private async setSelection(selection: Selection | null): Promise<void> {
    this.selection = selection;
    this.publishState();
    await this.storedSelection.save(selection);
  }

  private async readSites(): Promise<void> {
    const {launchSites} = this.dependencies.records;
    this.publishState(await launchSites.list({sort: 'name'}));
  }

  private publishState(sites = this.store.getState().sites): void {
    const {connections, currentWater, location} = this.dependencies;
    const {waterId} = currentWater.store.getState();
    const selectedSite =
      sites.find(
        site =>
          site.id === this.selection?.launchSiteId && isOfWater(site, waterId),
      ) ?? null;
    // The boat counts where it was connected, since a trip can pass other launch sites.
    const position =
      location.getPosition() ?? connections.store.getState().boat?.trackOrigin;
    const arrivalSite =
      position && findArrivalSite(position, sites, selectedSite);
    const suggestedSite =
      arrivalSite && !this.dismissedIds.has(arrivalSite.id)
        ? arrivalSite
        : null;
    const state = {sites, selectedSite, suggestedSite};
    if (!shallow(state, this.store.getState())) {
      this.store.setState(state);
    }
  }
}
