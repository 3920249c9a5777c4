import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {getDistanceM} from '../../models/geometry';
import {getRodHopperIndexes, type RodWithSpot} from '../../models/rod';
import {getHoppersLabel} from '../autopilot/hopperText';
import {useFormatter} from '../generic/hooks/useFormatter';
import {useServices} from '../generic/hooks/useServices';
import {useLaunchSite} from '../queries/useLaunchSite';
import {useRodBoat} from './useRodBoat';

const CLOCK_INTERVAL_MS = 20_000;

export interface RodText {
  spotName: string;
  /** Null unless the rod is out. */
  elapsed: string | null;
  /** A sentence on whether the rod is out, and since when. */
  state: string;
  /** Null without a boat, like `action`. */
  hoppers: string | null;
  /** All that a hold does. */
  action: string | null;
  /** Null without a launch site. */
  wraps: string | null;
  wrapCount: string | null;
}

function useNowMs(): number {
  const {lifecycle} = useServices();
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(
    () =>
      lifecycle.subscribeInForeground(
        tick => {
          const timer = setInterval(tick, CLOCK_INTERVAL_MS);
          // Timers stand still while the phone sleeps.
          const unsubscribe = lifecycle.store.subscribe(tick);
          return () => {
            clearInterval(timer);
            unsubscribe();
          };
        },
        () => setNowMs(Date.now()),
      ),
    [lifecycle],
  );
  return nowMs;
}

export function useRodText(rod: RodWithSpot): RodText {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const boat = useRodBoat();
  const launchSite = useLaunchSite();
  const nowMs = useNowMs();
  const {baitedAt, number, spot} = rod;
  const spotName = spot?.name ?? t('rods.noSpot');
  const minuteCount = baitedAt
    ? Math.max(0, Math.floor((nowMs - Date.parse(baitedAt)) / 60_000))
    : 0;
  const hoppers =
    boat &&
    spot &&
    getHoppersLabel(
      t,
      getRodHopperIndexes(rod, boat.hopperCount),
      boat.hopperCount,
    );
  const distanceM = launchSite && spot && getDistanceM(launchSite, spot);
  return {
    spotName,
    elapsed:
      baitedAt &&
      t('rods.elapsed', {
        hours: Math.floor(minuteCount / 60),
        minutes: String(minuteCount % 60).padStart(2, '0'),
      }),
    state: baitedAt
      ? t('rods.baitedAt', {time: formatter.formatDateTime(baitedAt)})
      : t('rods.notOut'),
    hoppers,
    action:
      hoppers &&
      t(boat?.needsArming ? 'rods.armAndBait' : 'rods.bait', {number}),
    wraps: distanceM === null ? null : formatter.formatWraps(distanceM),
    wrapCount: distanceM === null ? null : formatter.formatWrapCount(distanceM),
  };
}
