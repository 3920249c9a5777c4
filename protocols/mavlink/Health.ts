import type {FailsafeCause} from '../../models/boatStatus';
import {GPS_FIX_3D, MAV_CHARGE_STATE, MAV_SENSOR, MAV_STATE} from './constants';
import type {Message} from './messages';

const LOW_CHARGE_STATES = [MAV_CHARGE_STATE.LOW, MAV_CHARGE_STATE.CRITICAL];

function hasFailed(status: Message<'SYS_STATUS'>, sensorBit: number): boolean {
  return (
    (status.onboardControlSensorsEnabled & sensorBit) !== 0 &&
    (status.onboardControlSensorsHealth & sensorBit) === 0
  );
}

/** The conditions that trigger the boat's failsafes, as far as it reports them. */
export class Health {
  /** Null until reported. False for a receiver that has not heard its transmitter since boot. */
  hasReceiver: boolean | null = null;
  isRadioLost = false;
  isFenceBreached = false;
  /** A link, radio or GPS failsafe has triggered and not cleared. */
  isCritical = false;
  /** SmartRTL gives up when its track is full or has a gap, until the next arming. */
  isTrackLost = false;
  /** False when the battery was already low on connecting: its failsafe may have been long ago. */
  hasSeenBatteryFail = false;
  /** When each condition last began. */
  readonly onsetTimesMs = new Map<FailsafeCause, number>();

  private hasFix = true;
  private hasEstimatorFailed = false;
  private readonly isLowByBattery = new Map<number, boolean>();

  get isGpsLost(): boolean {
    return this.isCritical && (this.hasEstimatorFailed || !this.hasFix);
  }

  handleMessage(message: Message): void {
    const previousCauses = this.getActiveCauses();
    switch (message.name) {
      case 'HEARTBEAT':
        this.isCritical = message.systemStatus === MAV_STATE.CRITICAL;
        this.hasEstimatorFailed &&= this.isCritical;
        break;
      case 'SYS_STATUS':
        this.isRadioLost = hasFailed(message, MAV_SENSOR.RC_RECEIVER);
        this.isFenceBreached = hasFailed(message, MAV_SENSOR.GEOFENCE);
        break;
      case 'RC_CHANNELS':
        this.hasReceiver = message.chancount > 0;
        break;
      case 'GPS_RAW_INT':
        this.hasFix = message.fixType >= GPS_FIX_3D;
        break;
      case 'BATTERY_STATUS':
        this.handleBattery(message);
        break;
      case 'STATUSTEXT':
        this.handleText(message.text);
    }
    this.getActiveCauses()
      .filter(cause => !previousCauses.includes(cause))
      .forEach(cause => this.recordOnset(cause));
  }

  /** The conditions that can end by themselves and hold now. */
  getActiveCauses(): FailsafeCause[] {
    const conditions: [FailsafeCause, boolean][] = [
      ['gps', this.isGpsLost],
      ['fence', this.isFenceBreached],
      // Without a receiver, the radio input is the app's joystick, so its loss is that of the link.
      ['radio', this.isCritical && this.isRadioLost && !!this.hasReceiver],
    ];
    return conditions.filter(([, holds]) => holds).map(([cause]) => cause);
  }

  private handleBattery({id, chargeState}: Message<'BATTERY_STATUS'>): void {
    const wasLow = this.isLowByBattery.get(id);
    const isLow = LOW_CHARGE_STATES.includes(chargeState);
    this.isLowByBattery.set(id, isLow);
    if (isLow && !wasLow) {
      this.hasSeenBatteryFail ||= wasLow === false;
      this.recordOnset('battery');
    }
  }

  /** "Radio Failsafe" is no evidence: the boat also gives that name to a lost link. */
  private handleText(text: string): void {
    if (text.startsWith('GCS Failsafe')) {
      // "GCS Failsafe Cleared" is what a new link hears of it.
      this.recordOnset('link');
    } else if (/^Battery \d+ is (low|critical)/.test(text)) {
      this.hasSeenBatteryFail = true;
      this.recordOnset('battery');
    } else if (text === 'EKF failsafe') {
      this.hasEstimatorFailed = true;
      this.isCritical = true;
    } else if (text.startsWith('SmartRTL deactivated')) {
      this.isTrackLost = true;
    } else if (text === 'Throttle armed') {
      this.isTrackLost = false;
    }
  }

  private recordOnset(cause: FailsafeCause): void {
    this.onsetTimesMs.set(cause, performance.now());
  }
}
