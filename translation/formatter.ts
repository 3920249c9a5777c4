import type {TFunction} from 'i18next';

import type {Position} from '../models/position';
import type {DepthUnit, Settings, TempUnit} from '../models/settings';
import {
  METRES_PER_MILE,
  toDepthUnit,
  toDistanceUnit,
  toSpeedUnit,
  toTempUnit,
} from '../models/units';
import {toPoundsAndOunces} from '../models/weight';

export const MISSING_VALUE = '–';
const LARGE_AREA_UNITS = {
  m: {symbol: 'ha', areaM2: 10_000},
  yd: {symbol: 'ac', areaM2: 4046.8564224},
};
const LONG_DISTANCE_UNITS = {
  m: {symbol: 'km', lengthM: 1000},
  yd: {symbol: 'mi', lengthM: METRES_PER_MILE},
};

export type Units = Pick<
  Settings,
  | 'depthUnit'
  | 'tempUnit'
  | 'distanceUnit'
  | 'speedUnit'
  | 'weightUnit'
  | 'wrapLengthM'
>;

export function selectUnits({
  depthUnit,
  tempUnit,
  distanceUnit,
  speedUnit,
  weightUnit,
  wrapLengthM,
}: Settings): Units {
  return {
    depthUnit,
    tempUnit,
    distanceUnit,
    speedUnit,
    weightUnit,
    wrapLengthM,
  };
}

/** Creating an Intl formatter is slow on Hermes. Date formats are not shared, because each keeps the time zone that it was created in. */
const numberFormats = new Map<string, Intl.NumberFormat>();

/** Turns SI values into text in the user's language and units. Null is shown as a dash. */
export class Formatter {
  private readonly dateFormats = new Map<string, Intl.DateTimeFormat>();

  constructor(
    private readonly t: TFunction,
    private readonly locale: string,
    readonly units: Units,
  ) {}

  get depthUnit(): DepthUnit {
    return this.units.depthUnit;
  }

  get tempUnit(): TempUnit {
    return this.units.tempUnit;
  }

  formatNumber(value: number, fractionDigits = 0, useGrouping = true): string {
    const key = `${this.locale},${fractionDigits},${useGrouping}`;
    const format =
      numberFormats.get(key) ??
      new Intl.NumberFormat(this.locale, {
        minimumFractionDigits: fractionDigits,
        maximumFractionDigits: fractionDigits,
        useGrouping,
      });
    numberFormats.set(key, format);
    return format.format(value);
  }

  /** A no-break space keeps `unit` on the value's line. */
  formatQuantity(value: number, unit: string, fractionDigits = 0): string {
    return `${this.formatNumber(value, fractionDigits)}\u00A0${unit}`;
  }

  /** The number alone, in the user's unit. */
  formatDepthValue(metres: number | null, fractionDigits = 1): string {
    return metres === null
      ? MISSING_VALUE
      : this.formatNumber(toDepthUnit(metres, this.depthUnit), fractionDigits);
  }

  formatDepth(metres: number | null, fractionDigits = 1): string {
    return metres === null
      ? MISSING_VALUE
      : this.formatQuantity(
          toDepthUnit(metres, this.depthUnit),
          this.depthUnit,
          fractionDigits,
        );
  }

  /** A water level above or below the usual one, with its sign. */
  formatWaterLevel(metres: number): string {
    return `${metres === 0 ? '±' : metres > 0 ? '+' : '−'}${this.formatDepth(Math.abs(metres), 2)}`;
  }

  formatTemperature(celsius: number | null): string {
    return celsius === null
      ? MISSING_VALUE
      : this.formatQuantity(
          toTempUnit(celsius, this.tempUnit),
          `°${this.tempUnit}`,
          1,
        );
  }

  formatDistance(metres: number | null, fractionDigits = 0): string {
    if (metres === null) {
      return MISSING_VALUE;
    }
    const {distanceUnit} = this.units;
    const {symbol, lengthM} = LONG_DISTANCE_UNITS[distanceUnit];
    return metres < lengthM
      ? this.formatQuantity(
          toDistanceUnit(metres, distanceUnit),
          distanceUnit,
          fractionDigits,
        )
      : this.formatQuantity(metres / lengthM, symbol, 1);
  }

  formatAccuracy(metres: number | null): string {
    // An RTK fix is good to centimetres, and must not read as zero.
    return metres === null
      ? MISSING_VALUE
      : `±${this.formatDistance(metres, metres < 0.1 ? 2 : 1)}`;
  }

  /** The number alone. Anglers measure a cast in wraps of line around two sticks. */
  formatWrapCount(metres: number | null): string {
    return metres === null
      ? MISSING_VALUE
      : this.formatNumber(metres / this.units.wrapLengthM, 1);
  }

  formatWraps(metres: number): string {
    return this.t('common.wraps', {value: this.formatWrapCount(metres)});
  }

  /** Kilograms have a second decimal only where it is not 0. */
  formatWeight(weightKg: number | null): string {
    if (weightKg === null) {
      return MISSING_VALUE;
    }
    if (this.units.weightUnit === 'kg') {
      const fractionDigits = Math.round(100 * weightKg) % 10 === 0 ? 1 : 2;
      return this.formatQuantity(weightKg, 'kg', fractionDigits);
    }
    const {pounds, ounces} = toPoundsAndOunces(weightKg);
    const poundsText = this.formatQuantity(pounds, 'lb');
    return ounces > 0
      ? `${poundsText} ${this.formatQuantity(ounces, 'oz')}`
      : poundsText;
  }

  formatArea(squareMetres: number): string {
    const {distanceUnit} = this.units;
    const {symbol, areaM2} = LARGE_AREA_UNITS[distanceUnit];
    return squareMetres < areaM2
      ? this.formatQuantity(
          squareMetres * toDistanceUnit(1, distanceUnit) ** 2,
          `${distanceUnit}²`,
        )
      : this.formatQuantity(squareMetres / areaM2, symbol, 1);
  }

  formatSpeed(metresPerSecond: number | null): string {
    const {speedUnit} = this.units;
    return metresPerSecond === null
      ? MISSING_VALUE
      : this.formatQuantity(
          toSpeedUnit(metresPerSecond, speedUnit),
          speedUnit,
          1,
        );
  }

  formatBearing(degrees: number | null): string {
    return degrees === null ? MISSING_VALUE : `${Math.round(degrees) % 360}°`;
  }

  /** `m:ss`, or `h:mm:ss` from one hour. */
  formatDuration(milliseconds: number): string {
    const seconds = Math.max(0, Math.floor(milliseconds / 1000));
    const minutes = Math.floor(seconds / 60);
    const padDigits = (value: number): string =>
      String(value % 60).padStart(2, '0');
    return minutes < 60
      ? `${minutes}:${padDigits(seconds)}`
      : `${Math.floor(minutes / 60)}:${padDigits(minutes)}:${padDigits(seconds)}`;
  }

  formatHoursAndMinutes(milliseconds: number): string {
    const minutes = Math.max(0, Math.floor(milliseconds / 60_000));
    const hours = Math.floor(minutes / 60);
    if (hours === 0) {
      return this.t('catches.minutes', {minutes});
    }
    return minutes % 60 === 0
      ? this.t('catches.wholeHours', {hours})
      : this.t('catches.hoursMinutes', {hours, minutes: minutes % 60});
  }

  /** Always with decimal points, which other map apps expect. */
  formatCoordinates({lat, lon}: Position): string {
    return `${lat.toFixed(6)}, ${lon.toFixed(6)}`;
  }

  formatDate(isoDate: string): string {
    return this.formatWithOptions(isoDate, {
      day: 'numeric',
      month: 'short',
      year: 'numeric',
    });
  }

  formatMonth(isoDate: string): string {
    return this.formatWithOptions(isoDate, {month: 'long', year: 'numeric'});
  }

  /** `monthIndex` is 0 for January. */
  formatMonthName(monthIndex: number): string {
    const isoDate = new Date(2000, monthIndex, 15).toISOString();
    return this.formatWithOptions(isoDate, {month: 'long'});
  }

  formatTime(isoDate: string): string {
    return this.formatWithOptions(isoDate, {
      hour: 'numeric',
      minute: '2-digit',
    });
  }

  /** The start of an hour of the day. */
  formatHour(hour: number): string {
    return this.formatTime(new Date(2000, 0, 15, hour).toISOString());
  }

  formatDateTime(isoDate: string): string {
    // A non-breaking space keeps "am" or "pm" on the time's line.
    const time = this.formatTime(isoDate).replace(' ', '\u00A0');
    return `${this.formatDate(isoDate)}, ${time}`;
  }

  private formatWithOptions(
    isoDate: string,
    options: Intl.DateTimeFormatOptions,
  ): string {
    const key = JSON.stringify(options);
    const format =
      this.dateFormats.get(key) ??
      new Intl.DateTimeFormat(this.locale, options);
    this.dateFormats.set(key, format);
    return format.format(new Date(isoDate));
  }
}
