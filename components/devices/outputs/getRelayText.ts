import type {TFunction} from 'i18next';

/** Relays are stored as an index, and an autopilot's settings number them from 1. */
export function getRelayText(t: TFunction, relayIndex: number | null): string {
  return relayIndex === null
    ? t('devices.outputs.none')
    : t('devices.outputs.relay', {number: relayIndex + 1});
}
