import {useRecordQuery} from '../../generic/useRecordQuery';

export const WATER_CONTENT_KINDS = ['spots', 'scans', 'routes'] as const;

type WaterContentKind = (typeof WATER_CONTENT_KINDS)[number];

function useCount(kind: WaterContentKind, waterId: string): number {
  return (
    useRecordQuery(kind, ['count', waterId], records =>
      records[kind].count({waterId}),
    ).data ?? 0
  );
}

export function useWaterCounts(
  waterId: string,
): Record<WaterContentKind, number> {
  return {
    spots: useCount('spots', waterId),
    scans: useCount('scans', waterId),
    routes: useCount('routes', waterId),
  };
}
