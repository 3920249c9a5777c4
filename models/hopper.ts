import type {HopperTravel, OutputChannels} from './device';

export interface Hopper extends HopperTravel {
  servo: number;
}

export const DEFAULT_HOPPER_TRAVEL: HopperTravel = {
  openPulseUs: 1900,
  closedPulseUs: null,
  openDurationS: 2,
};

export const HOPPER_PULSE_RANGE_US = {min: 800, max: 2200};
export const HOPPER_DURATION_RANGE_S = {min: 1, max: 10};
/** Open and closed positions that are nearer than this cannot be told apart. */
export const MIN_HOPPER_TRAVEL_US = 100;

export function getHoppers(channels: OutputChannels | null): Hopper[] {
  return (channels?.hopperServos ?? []).map((servo, index) => ({
    ...(channels?.hopperTravels?.[index] ?? DEFAULT_HOPPER_TRAVEL),
    servo,
  }));
}

export function isTravelSufficient({
  openPulseUs,
  closedPulseUs,
}: HopperTravel): boolean {
  return (
    closedPulseUs === null ||
    Math.abs(openPulseUs - closedPulseUs) >= MIN_HOPPER_TRAVEL_US
  );
}

export function replaceHopperTravel(
  channels: OutputChannels,
  hopperIndex: number,
  travel: HopperTravel,
): OutputChannels {
  const hopperTravels = getHoppers(channels).map((hopper, index) => {
    const {openPulseUs, closedPulseUs, openDurationS} =
      index === hopperIndex ? travel : hopper;
    return {openPulseUs, closedPulseUs, openDurationS};
  });
  return {...channels, hopperTravels};
}
