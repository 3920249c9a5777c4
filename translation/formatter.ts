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

  number(value: number, fractionDigits = 0, useGrouping = true): string {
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
  depthValue(metres: number | null, fractionDigits = 1): string {
    return metres === null
      ? MISSING_VALUE
      : this.number(toDepthUnit(metres, this.depthUnit), fractionDigits);
  }

  depth(metres: number | null, fractionDigits = 1): string {
    return metres === null
      ? MISSING_VALUE
      : `${this.depthValue(metres, fractionDigits)} ${this.depthUnit}`;
  }

  temperature(celsius: number | null): string {
    return celsius === null
      ? MISSING_VALUE
      : `${this.number(toTempUnit(celsius, this.tempUnit), 1)} °${this.tempUnit}`;
  }

  distance(metres: number | null): string {
    if (metres === null) {
      return MISSING_VALUE;
    }
    return metres < 1000
      ? `${this.number(metres)} m`
      : `${this.number(metres / 1000, 1)} km`;
  }

  wraps(metres: number): string {
    return this.t('common.wraps', {value: this.number(toWraps(metres), 1)});
  }

  area(squareMetres: number): string {
    return squareMetres < SQUARE_METRES_PER_HECTARE
      ? `${this.number(squareMetres)} m²`
      : `${this.number(squareMetres / SQUARE_METRES_PER_HECTARE, 1)} ha`;
  }

  speed(metresPerSecond: number | null): string {
    return metresPerSecond === null
      ? MISSING_VALUE
      : `${this.number(metresPerSecond * KMH_PER_MPS, 1)} km/h`;
  }

  bearing(degrees: number | null): string {
    return degrees === null ? MISSING_VALUE : `${Math.round(degrees) % 360}°`;
  }

  /** `m:ss`, or `h:mm:ss` from one hour. */
  duration(milliseconds: number): string {
    const seconds = Math.max(0, Math.floor(milliseconds / 1000));
    const minutes = Math.floor(seconds / 60);
    const padDigits = (value: number): string =>
      String(value % 60).padStart(2, '0');
    return minutes < 60
      ? `${minutes}:${padDigits(seconds)}`
      : `${Math.floor(minutes / 60)}:${padDigits(minutes)}:${padDigits(seconds)}`;
  }

  /** Always with decimal points, which other map apps expect. */
  coordinates({lat, lon}: Position): string {
    return `${lat.toFixed(6)}, ${lon.toFixed(6)}`;
  }

  date(isoDate: string): string {
    return this.formatDate(isoDate, {
      day: 'numeric',
      month: 'short',
      year: 'numeric',
    });
  }

  month(isoDate: string): string {
    return this.formatDate(isoDate, {month: 'long', year: 'numeric'});
  }

  time(isoDate: string): string {
    return this.formatDate(isoDate, {hour: 'numeric', minute: '2-digit'});
  }

  dateTime(isoDate: string): string {
    return `${this.date(isoDate)}, ${this.time(isoDate)}`;
  }

  private formatDate(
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
