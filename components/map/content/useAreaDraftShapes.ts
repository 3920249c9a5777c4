import {useMemo} from 'react';
import {useStore} from 'zustand';

import type {MapShapes} from '../../../adapters/map';
import {listDraftCorners} from '../../../models/areaDraft';
import {useServices} from '../../generic/hooks/useServices';
import {useMapColors} from '../useMapColors';
import {createDraftShapes} from './areaShapes';

/** The outline in the area editor; with `isTraceOnly`, only while it is being traced. */
export function useAreaDraftShapes({isTraceOnly = false} = {}):
  MapShapes | undefined {
  const colors = useMapColors();
  const {draft, trace} = useStore(useServices().areaEditor.store);
  return useMemo(
    () =>
      draft && (trace || !isTraceOnly)
        ? createDraftShapes(
            {kind: draft.kind, corners: listDraftCorners(draft, trace)},
            colors,
          )
        : undefined,
    [draft, trace, isTraceOnly, colors],
  );
}
