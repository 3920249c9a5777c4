import {toValidReading} from '../../../models/readingLimits';

const NEAR_FREEZING_TEMP_C = 1;
const FREEZING_TEMP_F = 32;

/** Decides from all the temperatures of a track which of them are readings of water in °C. */
export class TemperatureFilter {
  private isNearFreezing = false;
  private isCelsiusCertain = false;
  private hasImpossibleHigh = false;

  add(tempC: number): void {
    if (tempC >= FREEZING_TEMP_F) {
      this.hasImpossibleHigh ||= toValidReading('waterTempC', tempC) === null;
    } else if (tempC !== 0 && tempC > -NEAR_FREEZING_TEMP_C) {
      this.isCelsiusCertain = true;
      this.isNearFreezing ||= tempC < NEAR_FREEZING_TEMP_C;
    }
  }

  /** NaN for a value that is no reading. */
  toReading(tempC: number): number {
    // Writers put 0 where they have no temperature. Water that is at 0 °C also gives readings close to it.
    const isPlaceholder = tempC === 0 && !this.isNearFreezing;
    const mayBeFahrenheit = this.hasImpossibleHigh && !this.isCelsiusCertain;
    return isPlaceholder || mayBeFahrenheit
      ? NaN
      : (toValidReading('waterTempC', tempC) ?? NaN);
  }
}
