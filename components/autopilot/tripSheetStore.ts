import type {Spot} from '../../models/spot';
import type {SurveyPass} from '../../models/surveyCoverage';
import type {ReturnPlan} from '../../models/trail';
import {createStoreContext} from '../generic/hooks/createStoreContext';

export type SendBoatTarget = Pick<Spot, 'name' | 'lat' | 'lon'>;

interface TripSheetState {
  /** A Return that waits for the user's confirmation. */
  returnPlan: ReturnPlan | null;
  /** A survey whose missed passes wait for the user's confirmation. */
  surveyPasses: SurveyPass[] | null;
  sendBoatTarget: SendBoatTarget | null;
  /** The choices that the Send boat sheet opens with. */
  sendBoatDraft: {hopperIndex: number | null; returnAfter: boolean};
}

export const [TripSheetProvider, useTripSheetStore] =
  createStoreContext<TripSheetState>({
    returnPlan: null,
    surveyPasses: null,
    sendBoatTarget: null,
    sendBoatDraft: {hopperIndex: null, returnAfter: false},
  });
