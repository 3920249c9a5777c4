import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import type {Device} from '../../../models/device';
import type {CorrectionOutcome} from '../../../services/boat/CorrectionService';
import {SPACING} from '../../../stylesheets';
import {useLayout} from '../../generic/hooks/useLayout';
import {Screen} from '../../generic/layout/Screen';
import {FailureBanner} from '../FailureBanner';
import {useLinkState} from '../useDevice';
import {BoatFacts} from './BoatFacts';
import {MainAction} from './MainAction';
import {OutcomeBanner} from './OutcomeBanner';
import {ProblemList} from './ProblemList';
import {useBoatCheck} from './useBoatCheck';
import {VerdictCard} from './VerdictCard';

interface ReportPageProps {
  device: Device;
  outcome: CorrectionOutcome | null;
}

/** One page for every verdict, so that an open sheet keeps its input when the link drops. */
export function ReportPage({device, outcome}: ReportPageProps): ReactElement {
  const {isLandscape} = useLayout();
  const check = useBoatCheck(device.id);
  const {state, failure} = useLinkState(device.id);
  const action = <MainAction device={device} check={check} />;
  const card = <VerdictCard verdict={check.verdict} />;
  return (
    <Screen
      footer={!isLandscape && action}
      aside={
        isLandscape && (
          <ScrollView contentContainerStyle={styles.aside}>
            {card}
            {action}
          </ScrollView>
        )
      }>
      {!isLandscape && card}
      {outcome && <OutcomeBanner outcome={outcome} check={check} />}
      {state === 'disconnected' && failure && (
        <FailureBanner device={device} failure={failure} />
      )}
      <ProblemList device={device} problems={check.problems} />
      <BoatFacts device={device} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  aside: {gap: SPACING.md, padding: SPACING.lg},
});
