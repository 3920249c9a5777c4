import {useRecordQuery} from './useRecordQuery';

type CatchCounts = Readonly<Record<string, number | undefined>>;

const NO_COUNTS: CatchCounts = {};

/** The number of catches by spot ID. A spot without a catch has no entry. */
export function useCatchCounts(): CatchCounts {
  const {data} = useRecordQuery('catches', ['countsBySpot'], async records => {
    const groups = await records.catches.listGroups('spot');
    return Object.fromEntries(
      groups.map(group => [group.key, group.catchCount]),
    );
  });
  return data ?? NO_COUNTS;
}
