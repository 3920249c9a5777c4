import {useRecordQuery} from '../../queries/useRecordQuery';

export function useIsPersonalBest(catchId: string): boolean {
  const {data = []} = useRecordQuery('catches', ['personalBests'], records =>
    records.catches.listPersonalBests(),
  );
  return data.some(({id}) => id === catchId);
}
