export type HopperName = 'single' | 'left' | 'right' | 'numbered';

/** The last part of a hopper's translation keys. */
export function getHopperName(index: number, hopperCount: number): HopperName {
  if (hopperCount === 2) {
    return index === 0 ? 'left' : 'right';
  }
  return hopperCount === 1 ? 'single' : 'numbered';
}
