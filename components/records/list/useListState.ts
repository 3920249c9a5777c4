import {useState} from 'react';

import type {RecordQuery} from '../../../services/database/RecordTable';
import type {ListedKind, RecordsStackParams} from '../../navigation';
import {useValidFilter} from '../../queries/useRecord';

type ListParams = RecordsStackParams['RecordList'];

interface ListState extends RecordQuery {
  kind: ListedKind;
  /** Null unless the user is picking scans to compare. */
  comparedIds: string[] | null;
}

function createListState({
  kind = 'spots',
  ...filter
}: ListParams = {}): ListState {
  return {kind, ...filter, search: '', sort: 'newest', comparedIds: null};
}

/** New `params` reset the state, so that an earlier search cannot hide the records that a link leads to. */
export function useListState(
  params: ListParams,
): [ListState, (changes: Partial<ListState>) => void] {
  const [state, setState] = useState(() => createListState(params));
  const [appliedParams, setAppliedParams] = useState(params);
  if (params !== appliedParams) {
    setAppliedParams(params);
    setState(createListState(params));
  }
  return [
    useValidFilter(state),
    changes => setState(current => ({...current, ...changes})),
  ];
}
