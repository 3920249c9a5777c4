import {AppState, Platform} from 'react-native';
import Geolocation, {
  type GeoPosition,
  type GeoWatchOptions,
} from 'react-native-geolocation-service';

import type {LocationAdapter} from '../system';

export const RESTART_DELAY_MS = 3000;
const MAX_CACHED_FIX_AGE_MS = 3000;

// The library's defaults are a 100 m distance filter and a 10 s interval.
const WATCH_OPTIONS: GeoWatchOptions = {
  accuracy: {android: 'high', ios: 'best'},
  distanceFilter: 0,
  interval: 1000,
  fastestInterval: 1000,
  // Android's fused provider starts asynchronously, so a quick stop would leave it running.
  forceLocationManager: true,
  // The library allows background updates when Info.plist has the `location` mode.
  showsBackgroundLocationIndicator: true,
};

export const locationAdapter: LocationAdapter = {
  watch: listener => {
    let watchId: number;
    let restartTimer: ReturnType<typeof setTimeout> | undefined;
    let isFirstFix = true;

    function handlePosition({coords, timestamp}: GeoPosition): void {
      clearTimeout(restartTimer);
      // A watch may start with a cached fix. Later ones are not compared, so a wrong phone clock cannot hide them.
      const isCached =
        isFirstFix && Date.now() - timestamp > MAX_CACHED_FIX_AGE_MS;
      isFirstFix = false;
      if (!isCached) {
        listener({
          lat: coords.latitude,
          lon: coords.longitude,
          accuracyM: coords.accuracy,
        });
      }
    }

    function stopWatch(): void {
      clearTimeout(restartTimer);
      Geolocation.clearWatch(watchId);
    }

    function startWatch(): void {
      isFirstFix = true;
      watchId = Geolocation.watchPosition(
        handlePosition,
        scheduleRestart,
        WATCH_OPTIONS,
      );
    }

    /** A watch that starts while the system's location switch is off never recovers by itself; others do. */
    function scheduleRestart(): void {
      clearTimeout(restartTimer);
      restartTimer = setTimeout(() => {
        // On iOS the running watch is what keeps the app alive in the background, and a new one would not.
        if (Platform.OS === 'ios' && AppState.currentState === 'background') {
          scheduleRestart();
        } else {
          stopWatch();
          startWatch();
        }
      }, RESTART_DELAY_MS);
    }

    startWatch();
    return stopWatch;
  },
};
