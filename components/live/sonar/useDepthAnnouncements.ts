import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';

import {useFormatter} from '../../generic/hooks/useFormatter';

const MIN_CHANGE_M = 0.3;
const MIN_INTERVAL_MS = 5000;

/** Tells a screen reader the depth when it has changed noticeably, seldom enough to leave it time for the controls. */
export function useDepthAnnouncements(depthM: number | null): void {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const isFocused = useIsFocused();
  const lastAnnouncement = useRef({depthM: -Infinity, timeMs: -Infinity});
  useEffect(() => {
    const last = lastAnnouncement.current;
    const timeMs = performance.now();
    if (
      isFocused &&
      depthM !== null &&
      Math.abs(depthM - last.depthM) >= MIN_CHANGE_M
    ) {
      const timer = setTimeout(
        () => {
          lastAnnouncement.current = {depthM, timeMs: performance.now()};
          AccessibilityInfo.announceForAccessibility(
            t('sonar.depth', {depth: formatter.formatDepth(depthM)}),
          );
        },
        Math.max(0, last.timeMs + MIN_INTERVAL_MS - timeMs),
      );
      return () => clearTimeout(timer);
    }
  }, [depthM, isFocused, formatter, t]);
}
