import {createStore} from 'zustand/vanilla';

import type {Adapters} from '../../adapters';
import {getTurnDeg, normalizeAngleDeg} from '../../models/angle';
import type {Unsubscribe} from '../../models/emitter';
import {SharedResource} from '../common/SharedResource';
import type {LocationService} from '../core/LocationService';

const FIRST_READING_TIMEOUT_MS = 3000;
const FILTER_INTERVAL_MS = 100;
/** The fraction of the remaining turn that each step of the low-pass filter covers. */
const FILTER_GAIN = 0.35;
const SETTLED_TURN_DEG = 0.3;

export interface CompassState {
  /** `starting` includes the wait for the fix that gives true north. */
  status: 'denied' | 'starting' | 'unavailable' | 'uncalibrated' | 'ready';
  /** Of the device's top edge, from true north; null unless `ready`. */
  headingDeg: number | null;
}

/** The phone's heading. The sensor runs only in the foreground, while a caller holds it. */
export class CompassService {
  readonly store = createStore<CompassState>(() => ({
    status: 'starting',
    headingDeg: null,
  }));
  /** Never prompts; the sensor starts when the location permission is granted. */
  readonly acquire = new SharedResource(() => this.watchWhileAllowed()).acquire;

  constructor(
    private readonly adapters: Pick<Adapters, 'compass' | 'appState'>,
    private readonly location: LocationService,
  ) {}

  private watchWhileAllowed(): Unsubscribe {
    const {adapters, location} = this;
    let stopSensor: Unsubscribe | null = null;
    const restartSensor = (): void => {
      stopSensor?.();
      const {isGranted} = location.store.getState();
      this.store.setState({status: isGranted ? 'starting' : 'denied'});
      stopSensor =
        isGranted && adapters.appState.isForeground()
          ? this.startSensor()
          : null;
    };
    const subscriptions = [
      // A true heading needs a position, and the compass requests none.
      location.acquire(),
      location.store.subscribe(({isGranted}, previous) => {
        if (isGranted !== previous.isGranted) {
          restartSensor();
        }
      }),
      adapters.appState.onChange(restartSensor),
    ];
    restartSensor();
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      stopSensor?.();
    };
  }

  private startSensor(): Unsubscribe {
    let timer = setTimeout(
      () => this.store.setState({status: 'unavailable'}),
      FIRST_READING_TIMEOUT_MS,
    );
    // The filter steps on a timer, because a phone at rest sends no further reading.
    const stepFilter = (targetDeg: number): void => {
      const headingDeg = this.store.getState().headingDeg ?? targetDeg;
      const turnDeg = getTurnDeg(headingDeg, targetDeg);
      this.store.setState({
        status: 'ready',
        headingDeg: normalizeAngleDeg(headingDeg + turnDeg * FILTER_GAIN),
      });
      if (Math.abs(turnDeg) > SETTLED_TURN_DEG) {
        timer = setTimeout(() => stepFilter(targetDeg), FILTER_INTERVAL_MS);
      }
    };
    const unsubscribe = this.adapters.compass.watch(
      ({headingDeg, isCalibrated}) => {
        clearTimeout(timer);
        if (isCalibrated && headingDeg !== null) {
          stepFilter(headingDeg);
        } else {
          this.store.setState({
            status: isCalibrated ? 'starting' : 'uncalibrated',
            headingDeg: null,
          });
        }
      },
    );
    return () => {
      unsubscribe();
      clearTimeout(timer);
      this.store.setState({status: 'starting', headingDeg: null});
    };
  }
}
