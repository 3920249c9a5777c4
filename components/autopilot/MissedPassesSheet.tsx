import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {getPathLengthM} from '../../models/geometry';
import {planMissedPasses, type SurveyPass} from '../../models/surveyCoverage';
import {AppText} from '../generic/display/AppText';
import {useFormatter} from '../generic/hooks/useFormatter';
import {useServices} from '../generic/hooks/useServices';
import {Sheet} from '../generic/overlays/Sheet';
import {PathPreview} from './PathPreview';
import {SurveyButton} from './SurveyButton';
import {useTripSheetStore} from './tripSheetStore';

/** Shows the path over a survey's unrecorded passes, and asks first. */
export function MissedPassesSheet(): ReactElement | null {
  const passes = useStore(useTripSheetStore(), state => state.surveyPasses);
  return passes && <MissedPassesConfirmation passes={passes} />;
}

function MissedPassesConfirmation({
  passes,
}: {
  passes: SurveyPass[];
}): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {connections} = useServices();
  const sheetStore = useTripSheetStore();
  const [{path, plan}] = useState(() => {
    const start =
      connections.store.getState().boat?.lastPosition ?? passes[0].from;
    const waypoints = planMissedPasses(passes, start);
    return {path: [start, ...waypoints], plan: {waypoints, passes}};
  });
  const closeSheet = (): void => sheetStore.setState({surveyPasses: null});
  return (
    <Sheet
      visible
      title={t('autopilot.missedPasses.title')}
      onClose={closeSheet}>
      <PathPreview path={path} />
      <AppText color="secondaryText">
        {t('autopilot.missedPasses.summary', {
          distance: formatter.formatDistance(getPathLengthM(path)),
        })}
      </AppText>
      <SurveyButton plan={plan} onStarted={closeSheet} />
    </Sheet>
  );
}
