import type {TFunction} from 'i18next';

export type HopperName = 'single' | 'left' | 'right' | 'numbered';

/** The last part of a hopper's translation keys. */
export function getHopperName(index: number, hopperCount: number): HopperName {
  if (hopperCount === 2) {
    return index === 0 ? 'left' : 'right';
  }
  return hopperCount === 1 ? 'single' : 'numbered';
}

/** Names a choice of none, one or all of a boat's hoppers. */
export function getHoppersLabel(
  t: TFunction,
  hopperIndexes: readonly number[],
  hopperCount: number,
): string {
  if (hopperIndexes.length === 1) {
    const [index] = hopperIndexes;
    const name = getHopperName(index, hopperCount);
    return t(`autopilot.hoppers.${name}`, {number: index + 1});
  }
  if (hopperIndexes.length === 0) {
    return t('autopilot.hoppers.none');
  }
  return t(`autopilot.hoppers.${hopperIndexes.length === 2 ? 'both' : 'all'}`);
}
