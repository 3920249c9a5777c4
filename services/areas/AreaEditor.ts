import {createStore} from 'zustand/vanilla';

import {
  type AreaDraft,
  areaDraftSchema,
  listDraftCorners,
  type Trace,
  type TraceSource,
} from '../../models/areaDraft';
import {findInsertionIndex, reduceOutline} from '../../models/editOutline';
import type {Unsubscribe} from '../../models/emitter';
import {getDistanceM} from '../../models/geometry';
import {logEvent} from '../../models/log';
import {
  isClosedKind,
  isLandKind,
  type MapArea,
  type MapAreaKind,
} from '../../models/mapArea';
import {
  findOutlineProblem,
  removeRepeatedCorners,
} from '../../models/outlineProblem';
import type {Position} from '../../models/position';
import {StoredValue} from '../common/StoredValue';
import type {CoreServices} from '../core';
import {type TraceDependencies, watchTraceSource} from './watchTraceSource';

const STORAGE_KEY = 'areaDraft';
const TRACE_STEP_M = 3;
const TRACE_TOLERANCE_M = 1;
/** A longer step between two traced positions means that fixes are missing. */
const MAX_TRACE_STEP_M = 20;

export interface AreaEditorState {
  draft: AreaDraft | null;
  /** Earlier corners, oldest first. */
  history: Position[][];
  selectedIndex: number | null;
  trace: Trace | null;
  /** The longest stretch that a trace bridged without fixes. */
  gapM: number | null;
  /** The edge that closed a trace far from its start, until the corners change. */
  closingGapM: number | null;
}

const IDLE_STATE: AreaEditorState = {
  draft: null,
  history: [],
  selectedIndex: null,
  trace: null,
  gapM: null,
  closingGapM: null,
};

/** Holds the one area that is being marked. It outlives its screen, so that the boat can be driven meanwhile, and a restart. */
export class AreaEditor {
  readonly store = createStore<AreaEditorState>(() => IDLE_STATE);
  private readonly storedDraft: StoredValue<AreaDraft>;
  private stopWatching: Unsubscribe | null = null;

  constructor(
    private readonly dependencies: TraceDependencies &
      Pick<CoreServices, 'adapters' | 'records'>,
  ) {
    const {keyValue} = dependencies.adapters;
    this.storedDraft = new StoredValue(keyValue, STORAGE_KEY, areaDraftSchema);
  }

  /** Reopens the draft of the last run. */
  async load(): Promise<void> {
    const draft = await this.storedDraft.load();
    this.store.setState({draft});
    await this.discardIfOrphaned();
  }

  startDraft(waterId: string, kind: MapAreaKind): void {
    this.replaceDraft({
      areaId: null,
      waterId,
      kind,
      name: '',
      corners: [],
      expiresAt: null,
      isTraced: false,
      isChanged: false,
    });
  }

  editArea({id, createdAt, ...fields}: MapArea): void {
    this.replaceDraft({
      ...fields,
      areaId: id,
      isTraced: false,
      isChanged: false,
    });
  }

  discardDraft(): void {
    this.replaceDraft(null);
  }

  /** Never rejects. */
  async discardIfOrphaned(): Promise<void> {
    const {draft} = this.store.getState();
    try {
      if (
        draft &&
        !(await this.dependencies.records.waters.get(draft.waterId))
      ) {
        this.discardDraft();
      }
    } catch (error) {
      logEvent("Failed to check that the draft's water exists", error);
    }
  }

  updateDraft(changes: Partial<AreaDraft>): void {
    const {draft} = this.store.getState();
    if (draft) {
      this.store.setState({draft: {...draft, ...changes, isChanged: true}});
      this.persistDraft();
    }
  }

  selectCorner(selectedIndex: number | null): void {
    this.store.setState({selectedIndex});
  }

  /** Moves the selected corner, or adds one when none is selected. */
  setCorner(position: Position): void {
    const {draft, selectedIndex} = this.store.getState();
    if (selectedIndex !== null) {
      this.moveCorner(selectedIndex, position);
    } else if (draft) {
      // A complete outline takes the corner into its nearest edge.
      const isBeingDrawn = draft.areaId === null && !draft.isTraced;
      const index = isBeingDrawn
        ? draft.corners.length
        : findInsertionIndex(draft, position);
      this.insertCorner(index, position);
    }
  }

  insertCorner(index: number, position: Position): void {
    this.spliceCorners(index, 0, [position]);
  }

  moveCorner(index: number, position: Position): void {
    this.spliceCorners(index, 1, [position]);
  }

  removeCorner(index: number): void {
    this.spliceCorners(index, 1, []);
  }

  undo(): void {
    const {history} = this.store.getState();
    const corners = history.at(-1);
    if (corners) {
      this.store.setState({
        history: history.slice(0, -1),
        selectedIndex: null,
        closingGapM: null,
      });
      this.updateDraft(
        corners.length === 0 ? {corners, isTraced: false} : {corners},
      );
    }
  }

  /** Continues the outline from its last corner. */
  startTrace(source: TraceSource): void {
    const {draft, trace} = this.store.getState();
    if (draft && !trace) {
      this.store.setState({
        trace: {source, positions: [], hasFix: false},
        selectedIndex: null,
      });
      this.stopWatching = watchTraceSource(
        this.dependencies,
        source,
        position => this.extendTrace(position),
      );
    }
  }

  /** Turns the trace into corners, as one step of the history. */
  finishTrace(): void {
    const {draft, trace} = this.store.getState();
    this.stopTrace();
    if (draft && trace && trace.positions.length > 0) {
      const corners = listDraftCorners(draft, trace);
      const steps = reduceOutline(
        {kind: draft.kind, corners},
        TRACE_TOLERANCE_M,
      );
      let step = steps.next();
      while (!step.done) {
        step = steps.next();
      }
      this.spliceCorners(0, draft.corners.length, step.value);
      const closingGapM = getDistanceM(corners[0], corners[corners.length - 1]);
      if (isClosedKind(draft.kind) && closingGapM > MAX_TRACE_STEP_M) {
        this.store.setState({closingGapM});
      }
    }
  }

  stopTrace(): void {
    this.stopWatching?.();
    this.stopWatching = null;
    this.store.setState({trace: null});
  }

  /** Keeps the draft when it rejects. */
  async saveDraft(): Promise<void> {
    const {draft} = this.store.getState();
    const problem = draft && findOutlineProblem(draft);
    if (!draft || problem) {
      throw new Error(
        `The draft cannot be saved: ${problem?.reason ?? 'none is open'}`,
      );
    }
    const {areaId, waterId, kind, name} = draft;
    const fields = {
      waterId,
      kind,
      name: name.trim(),
      corners: removeRepeatedCorners(draft.corners, isClosedKind(kind)),
      expiresAt: isLandKind(kind) ? null : draft.expiresAt,
    };
    await this.dependencies.records.transaction(async ({mapAreas, waters}) => {
      // A restore may have removed the area meanwhile.
      if (areaId === null || !(await mapAreas.update(areaId, fields))) {
        await mapAreas.create(fields);
      }
      await waters.setMissingPosition(waterId, fields.corners[0]);
    });
    this.discardDraft();
  }

  async deleteArea(): Promise<void> {
    const areaId = this.store.getState().draft?.areaId;
    if (areaId) {
      await this.dependencies.records.mapAreas.remove(areaId);
    }
    this.discardDraft();
  }

  private replaceDraft(draft: AreaDraft | null): void {
    this.stopTrace();
    this.store.setState({...IDLE_STATE, draft});
    this.persistDraft();
  }

  private spliceCorners(
    index: number,
    removedCount: number,
    added: Position[],
  ): void {
    const {draft, history} = this.store.getState();
    if (draft) {
      const corners = [...draft.corners];
      corners.splice(index, removedCount, ...added);
      this.store.setState({
        history: [...history, draft.corners],
        closingGapM: null,
        selectedIndex: null,
      });
      this.updateDraft({corners});
    }
  }

  private extendTrace(position: Position | null): void {
    const {trace, gapM} = this.store.getState();
    if (!trace) {
      return;
    }
    const last = trace.positions.at(-1);
    const stepM = last && position ? getDistanceM(last, position) : 0;
    const hasFix = position !== null;
    if (position && (!last || stepM >= TRACE_STEP_M)) {
      this.store.setState({
        trace: {...trace, hasFix, positions: [...trace.positions, position]},
        gapM: stepM > MAX_TRACE_STEP_M ? Math.max(stepM, gapM ?? 0) : gapM,
      });
      this.updateDraft({isTraced: true});
    } else if (hasFix !== trace.hasFix) {
      this.store.setState({trace: {...trace, hasFix}});
    }
  }

  /** After a restart, an unfinished trace is part of the corners. */
  private persistDraft(): void {
    const {draft, trace} = this.store.getState();
    void this.storedDraft.save(
      draft?.isChanged
        ? {...draft, corners: listDraftCorners(draft, trace)}
        : null,
    );
  }
}
