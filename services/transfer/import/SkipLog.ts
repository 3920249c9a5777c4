import {truncateText} from './fitText';

export const MAX_EXAMPLE_COUNT = 3;
const MAX_EXAMPLE_LENGTH = 80;

export type SkipReason =
  | 'unreadableValue'
  | 'extraCells'
  | 'invalidSentence'
  | 'damagedPart'
  | 'positionOutOfRange'
  | 'noPosition'
  | 'noDepth'
  | 'depthOutOfRange'
  | 'oppositeSign'
  | 'spotWithoutPosition'
  | 'trackWithoutDepth'
  | 'missionCommand'
  | 'routeTooShort'
  | 'routeTooLong'
  | 'routeWithInvalidPoint'
  | 'areaSelfCrossing'
  | 'areaTooSmall'
  | 'areaTooLong'
  | 'areaWithInvalidPoint'
  | 'unsupportedShape'
  | 'depthContour'
  | 'duplicateArea'
  | 'duplicateSpot'
  | 'duplicateLaunchSite'
  | 'duplicateRoute'
  | 'duplicateScan';

/** Items that share a reason, with the first few line numbers or names. */
export interface ItemGroup<Reason> {
  reason: Reason;
  count: number;
  lines: number[];
  names: string[];
}

export type SkippedItems = ItemGroup<SkipReason>;

/** Counts items by reason in bounded memory. */
export class ItemLog<Reason> {
  private readonly groups = new Map<Reason, ItemGroup<Reason>>();

  /** `example` is a line number or a name. */
  add(reason: Reason, example?: number | string): void {
    const group = this.getGroup(reason);
    group.count++;
    if (example && group.count <= MAX_EXAMPLE_COUNT) {
      if (typeof example === 'number') {
        group.lines.push(example);
      } else {
        group.names.push(truncateText(example, MAX_EXAMPLE_LENGTH));
      }
    }
  }

  addCount(reason: Reason, count: number): void {
    if (count > 0) {
      this.getGroup(reason).count += count;
    }
  }

  /** The largest group comes first. */
  list(): ItemGroup<Reason>[] {
    return [...this.groups.values()].sort((a, b) => b.count - a.count);
  }

  private getGroup(reason: Reason): ItemGroup<Reason> {
    let group = this.groups.get(reason);
    if (!group) {
      group = {reason, count: 0, lines: [], names: []};
      this.groups.set(reason, group);
    }
    return group;
  }
}

export class SkipLog extends ItemLog<SkipReason> {}
