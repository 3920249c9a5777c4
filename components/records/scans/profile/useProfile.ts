import {useMemo} from 'react';

import {
  chooseProfileAxis,
  createProfileSamples,
  type ProfileAxis,
  type ProfileSample,
} from '../../../../models/profile';
import type {Scan} from '../../../../models/scan';
import type {ScanSeries} from '../../../../models/scanSeries';

/** One scan's profile for `ProfileChart`, with depths below that day's surface, as the live readout showed them. */
export function useProfile(
  {transducerOffsetM}: Scan,
  series: ScanSeries,
): {axis: ProfileAxis; profiles: [ProfileSample[]]} {
  return useMemo(() => {
    const axis = chooseProfileAxis(series);
    return {
      axis,
      profiles: [createProfileSamples(series, axis, transducerOffsetM)],
    };
  }, [series, transducerOffsetM]);
}
