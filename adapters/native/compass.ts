import {watchHeadingAsync} from 'expo-location';
import {useState} from 'react';
import {
  SensorType,
  useAnimatedReaction,
  useAnimatedSensor,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {normalizeAngleDeg} from '../../models/angle';
import {logEvent} from '../../models/log';
import type {CompassAdapter} from '../compass';

/** `trueHeading` before the first fix. Android reports other negative values for a westerly declination. */
const UNKNOWN_HEADING = -1;
/** Of the levels 0 to 3. */
const MIN_CALIBRATED_ACCURACY = 2;
const SENSOR_CONFIG = {interval: 250};

/** Headings ignore the screen's rotation on both platforms; each reading of a Reanimated sensor carries it. */
function useScreenRotationDeg(): number {
  const {sensor} = useAnimatedSensor(SensorType.MAGNETIC_FIELD, SENSOR_CONFIG);
  const [rotationDeg, setRotationDeg] = useState(0);
  useAnimatedReaction(
    () => sensor.get().interfaceOrientation,
    (current, previous) => {
      if (current !== previous) {
        scheduleOnRN(setRotationDeg, current);
      }
    },
  );
  return rotationDeg;
}

/** On Android, expo-location is patched to take the declination from the system's last fix, without Google Play services. */
export const compassAdapter: CompassAdapter = {
  watch: listener => {
    let isStopped = false;
    const subscription = watchHeadingAsync(({trueHeading, accuracy}) => {
      if (!isStopped) {
        listener({
          headingDeg:
            trueHeading === UNKNOWN_HEADING
              ? null
              : normalizeAngleDeg(trueHeading),
          isCalibrated: accuracy >= MIN_CALIBRATED_ACCURACY,
        });
      }
    }).catch(error => logEvent('Failed to start the compass', error));
    return () => {
      isStopped = true;
      subscription.then(started => started?.remove());
    };
  },
  useScreenRotationDeg,
};
