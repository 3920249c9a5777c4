import type {TFunction} from 'i18next';

import type {Position} from '../models/position';
import type {DepthUnit, TempUnit} from '../models/settings';
import {toDepthUnit, toTempUnit, toWraps} from '../models/units';

export const MISSING_VALUE = '–';
const KMH_PER_MPS = 3.6;
const SQUARE_METRES_PER_HECTARE = 10_000;

/** Turns SI values into text in the user's language and units. Null is shown as a dash. */
export class Formatter {
  private readonly numberFormats = new Map<string, Intl.NumberFormat>();
  private readonly dateFormats = new Map<string, Intl.DateTimeFormat>();

  constructor(
    private readonly t: TFunction,
    private readonly locale: string,
    readonly depthUnit: DepthUnit,
    readonly tempUnit: TempUnit,
  ) {}

  formatNumber(value: number, fractionDigits = 0, useGrouping = true): string {
    const key = `${fractionDigits},${useGrouping}`;
    // Creating an Intl formatter is slow on Hermes.
    const format =
      this.numberFormats.get(key) ??
      new Intl.NumberFormat(this.locale, {
        minimumFractionDigits: fractionDigits,
        maximumFractionDigits: fractionDigits,
        useGrouping,
      });
    this.numberFormats.set(key, format);
    return format.format(value);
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
      : `${this.formatDepthValue(metres, fractionDigits)} ${this.depthUnit}`;
  }

  /** A water level above or below the usual one, with its sign. */
  formatWaterLevel(metres: number): string {
    return `${metres === 0 ? '±' : metres > 0 ? '+' : '−'}${this.formatDepth(Math.abs(metres), 2)}`;
  }

  formatTemperature(celsius: number | null): string {
    return celsius === null
      ? MISSING_VALUE
      : `${this.formatNumber(toTempUnit(celsius, this.tempUnit), 1)} °${this.tempUnit}`;
  }

  formatDistance(metres: number | null): string {
    if (metres === null) {
      return MISSING_VALUE;
    }
    return metres < 1000
      ? `${this.formatNumber(metres)} m`
      : `${this.formatNumber(metres / 1000, 1)} km`;
  }

  formatWraps(metres: number): string {
    return this.t('common.wraps', {
      value: this.formatNumber(toWraps(metres), 1),
    });
  }

  formatArea(squareMetres: number): string {
    return squareMetres < SQUARE_METRES_PER_HECTARE
      ? `${this.formatNumber(squareMetres)} m²`
      : `${this.formatNumber(squareMetres / SQUARE_METRES_PER_HECTARE, 1)} ha`;
  }

  formatSpeed(metresPerSecond: number | null): string {
    return metresPerSecond === null
      ? MISSING_VALUE
      : `${this.formatNumber(metresPerSecond * KMH_PER_MPS, 1)} km/h`;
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

  formatTime(isoDate: string): string {
    return this.formatWithOptions(isoDate, {
      hour: 'numeric',
      minute: '2-digit',
    });
  }

  formatDateTime(isoDate: string): string {
    return `${this.formatDate(isoDate)}, ${this.formatTime(isoDate)}`;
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
