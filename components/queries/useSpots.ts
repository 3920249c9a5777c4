import type {Spot} from '../../models/spot';
import {useRecordQuery} from './useRecordQuery';

export const NO_SPOTS: readonly Spot[] = [];

/** The spots of all waters, so that a spot shows wherever it lies. */
export function useSpots(): {
  spots: readonly Spot[];
  isPending: boolean;
  isError: boolean;
  refetch(): unknown;
} {
  const {data, isPending, isError, refetch} = useRecordQuery(
    'spots',
    ['map'],
    records => records.spots.list(),
  );
  return {spots: data ?? NO_SPOTS, isPending, isError, refetch};
}
