const KILOGRAMS_PER_POUND = 0.45359237;
export const OUNCES_PER_POUND = 16;

/** To the nearest ounce. */
export function toPoundsAndOunces(weightKg: number): {
  pounds: number;
  ounces: number;
} {
  const totalOunces = Math.round(
    (weightKg / KILOGRAMS_PER_POUND) * OUNCES_PER_POUND,
  );
  return {
    pounds: Math.floor(totalOunces / OUNCES_PER_POUND),
    ounces: totalOunces % OUNCES_PER_POUND,
  };
}

export function toKilograms(pounds: number, ounces: number): number {
  return (pounds + ounces / OUNCES_PER_POUND) * KILOGRAMS_PER_POUND;
}
