import type {Waypoint} from './route';

/** The ordered points of a route or a survey area while the user marks them. */
export interface PointDraft {
  points: Waypoint[];
  /** Earlier values of `points`, oldest first. */
  history: Waypoint[][];
  /** The point that the next `setPoint` action moves. */
  selectedIndex: number | null;
  maxPointCount: number;
}

export type PointDraftAction =
  /** Moves the selected point, or appends one when none is selected. */
  | {type: 'setPoint'; point: Waypoint}
  | {type: 'select'; index: number | null}
  | {type: 'setHoppers'; index: number; hopperIndexes: number[]}
  | {type: 'remove'; index: number}
  | {type: 'reorder'; fromIndex: number; toIndex: number}
  | {type: 'undo'};

export function createPointDraft(
  points: Waypoint[],
  maxPointCount: number,
): PointDraft {
  return {points, history: [], selectedIndex: null, maxPointCount};
}

export function canSetPoint(draft: PointDraft): boolean {
  return (
    draft.selectedIndex !== null || draft.points.length < draft.maxPointCount
  );
}

function replacePoints(
  draft: PointDraft,
  points: Waypoint[],
  selectedIndex: number | null = null,
): PointDraft {
  const history = [...draft.history, draft.points];
  return {...draft, points, history, selectedIndex};
}

function setPoint(draft: PointDraft, point: Waypoint): PointDraft {
  if (!canSetPoint(draft)) {
    return draft;
  }
  const points = [...draft.points];
  const index = draft.selectedIndex ?? points.length;
  // A moved waypoint keeps its release.
  const {hopperIndexes} = points[index] ?? point;
  points[index] = {...point, hopperIndexes};
  return replacePoints(draft, points);
}

function reorderPoint(
  draft: PointDraft,
  fromIndex: number,
  toIndex: number,
): PointDraft {
  if (toIndex < 0 || toIndex >= draft.points.length) {
    return draft;
  }
  const points = [...draft.points];
  points.splice(toIndex, 0, ...points.splice(fromIndex, 1));
  return replacePoints(draft, points, toIndex);
}

export function reducePointDraft(
  draft: PointDraft,
  action: PointDraftAction,
): PointDraft {
  switch (action.type) {
    case 'setPoint':
      return setPoint(draft, action.point);
    case 'select':
      return {...draft, selectedIndex: action.index};
    case 'setHoppers': {
      const {index, hopperIndexes} = action;
      const points = [...draft.points];
      points[index] = {...points[index], hopperIndexes};
      return replacePoints(draft, points, draft.selectedIndex);
    }
    case 'remove':
      return replacePoints(
        draft,
        draft.points.filter((_, index) => index !== action.index),
      );
    case 'reorder':
      return reorderPoint(draft, action.fromIndex, action.toIndex);
    case 'undo':
      return {
        ...draft,
        points: draft.history.at(-1) ?? draft.points,
        history: draft.history.slice(0, -1),
        selectedIndex: null,
      };
  }
}
