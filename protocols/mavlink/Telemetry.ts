import type {BoatStatus} from '../../models/boatStatus';
import type {BatteryReading} from '../../models/device';
import {MAX_FIX_AGE_MS, toPosition, type Position} from '../../models/position';
import {ExpiringValue} from '../ExpiringValue';
import {COORDINATE_SCALE, GPS_FIX_3D, UINT16_UNKNOWN} from './constants';
import type {Message} from './messages';

const MAX_BATTERY_AGE_MS = 10_000;
const MAX_TARGET_AGE_MS = 5000;
const UNKNOWN_SATELLITE_COUNT = 255;

type Navigation = Pick<
  BoatStatus,
  'lat' | 'lon' | 'headingDeg' | 'speedMps' | 'satelliteCount' | 'accuracyM'
>;
type BatteryStatus = Message<'BATTERY_STATUS'>;

function getVoltageV(battery: BatteryStatus | null): number | null {
  // The entries are cells, or the whole pack in the first one.
  const voltageMv = (battery?.voltages ?? [])
    .filter(cellMv => cellMv !== UINT16_UNKNOWN)
    .reduce((sum, cellMv) => sum + cellMv, 0);
  return voltageMv > 0 ? voltageMv / 1000 : null;
}

function getPercentage(battery: BatteryStatus | null): number | null {
  return battery && battery.batteryRemaining >= 0
    ? battery.batteryRemaining
    : null;
}

/** The boat's position, motion and batteries. */
export class Telemetry {
  hasReportedBattery = false;

  private readonly fix = new ExpiringValue<Message<'GPS_RAW_INT'>>(
    MAX_FIX_AGE_MS,
  );
  private readonly estimate = new ExpiringValue<Message<'GLOBAL_POSITION_INT'>>(
    MAX_FIX_AGE_MS,
  );
  private readonly batteries = [0, 1].map(
    () => new ExpiringValue<BatteryStatus>(MAX_BATTERY_AGE_MS),
  );

  private readonly navigationTarget = new ExpiringValue<
    Message<'NAV_CONTROLLER_OUTPUT'>
  >(MAX_TARGET_AGE_MS);

  /** To the point that an autonomous mode steers for, in whole metres. */
  get targetDistanceM(): number | null {
    return this.navigationTarget.get()?.wpDist ?? null;
  }

  /** Above sea level; 0 when unknown. */
  get altitudeM(): number {
    return (this.estimate.get()?.alt ?? 0) / 1000;
  }

  get isVoltageOnly(): boolean {
    const {batteryV, batteryPct} = this.getBatteryReading(
      this.batteries.length,
    );
    return batteryV.some(
      (voltageV, index) => voltageV && batteryPct[index] === null,
    );
  }

  handleMessage(message: Message): void {
    if (message.name === 'GPS_RAW_INT') {
      this.fix.set(message);
    } else if (message.name === 'GLOBAL_POSITION_INT') {
      this.estimate.set(message);
    } else if (message.name === 'NAV_CONTROLLER_OUTPUT') {
      this.navigationTarget.set(message);
    } else if (message.name === 'BATTERY_STATUS') {
      this.hasReportedBattery ||= message.id === 0;
      this.batteries.at(message.id)?.set(message);
    }
  }

  getPosition(): Position | null {
    const estimate = this.estimate.get();
    // The boat keeps sending its estimate after the receiver has lost the fix.
    if (!estimate || (this.fix.get()?.fixType ?? 0) < GPS_FIX_3D) {
      return null;
    }
    return toPosition({
      lat: estimate.lat / COORDINATE_SCALE,
      lon: estimate.lon / COORDINATE_SCALE,
    });
  }

  getNavigation(): Navigation {
    const estimate = this.estimate.get();
    const position = this.getPosition();
    const {satellitesVisible = UNKNOWN_SATELLITE_COUNT, hAcc = 0} =
      this.fix.get() ?? {};
    return {
      lat: position?.lat ?? null,
      lon: position?.lon ?? null,
      headingDeg:
        estimate && estimate.hdg !== UINT16_UNKNOWN ? estimate.hdg / 100 : null,
      speedMps:
        estimate && position && Math.hypot(estimate.vx, estimate.vy) / 100,
      satelliteCount:
        satellitesVisible === UNKNOWN_SATELLITE_COUNT
          ? null
          : satellitesVisible,
      accuracyM: position && hAcc > 0 ? hAcc / 1000 : null,
    };
  }

  getBatteryReading(packCount: number): BatteryReading {
    const batteries = this.batteries
      .slice(0, packCount)
      .map(battery => battery.get());
    return {
      batteryV: batteries.map(getVoltageV),
      batteryPct: batteries.map(getPercentage),
    };
  }
}
