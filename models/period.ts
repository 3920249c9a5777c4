/** ISO 8601 dates in UTC, both inclusive. `to` is null for a period without an end. */
export interface Period {
  from: string;
  to: string | null;
}

/** A calendar year in the phone's time zone. */
export function getYearPeriod(year: number): Period {
  return {
    from: new Date(year, 0).toISOString(),
    to: new Date(new Date(year + 1, 0).getTime() - 1).toISOString(),
  };
}
