import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import type {Device} from '../../../models/device';
import type {CorrectionOutcome} from '../../../services/boat/CorrectionService';
import {SPACING} from '../../../stylesheets';
import {useLayout} from '../../generic/hooks/useLayout';
import {Columns} from '../../generic/layout/Columns';
import {Screen} from '../../generic/layout/Screen';
import {getDeviceShape} from '../artwork/deviceShapes';
import {LakeScene} from '../artwork/LakeScene';
import type {LinkState} from '../artwork/LinkShape';
import {FailureBanner} from '../FailureBanner';
import {useLinkState} from '../useDevice';
import {BoatFacts} from './BoatFacts';
import {MainAction} from './MainAction';
import {OutcomeBanner} from './OutcomeBanner';
import {ProblemList} from './ProblemList';
import {useBoatCheck} from './useBoatCheck';
import {VerdictCard} from './VerdictCard';
import type {Verdict} from './verdicts';

/** On a tablet, the lake scene fills the pane of a verdict that lists no problems. */
const SCENE_LINKS: Partial<Record<Verdict, LinkState>> = {
  passed: 'connected',
  checking: 'searching',
  unreadable: 'failed',
  disconnected: 'failed',
};

interface ReportPageProps {
  device: Device;
  outcome: CorrectionOutcome | null;
}

/** One page for every verdict, so that an open sheet keeps its input when the link drops. */
export function ReportPage({device, outcome}: ReportPageProps): ReactElement {
  const {isLandscape, isShort, isTablet} = useLayout();
  const check = useBoatCheck(device.id);
  const {state, failure} = useLinkState(device.id);
  const card = <VerdictCard verdict={check.verdict} />;
  const sceneLink = SCENE_LINKS[check.verdict];
  return (
    <Screen
      wide
      footer={
        <View style={styles.action}>
          <MainAction device={device} check={check} />
        </View>
      }
      aside={
        isShort && (
          <ScrollView contentContainerStyle={styles.aside}>{card}</ScrollView>
        )
      }
      isFooterAside={isShort}>
      {/* A phone in landscape has its second pane in `aside`. */}
      <Columns isStacked={isShort}>
        <>
          {!isShort && card}
          {outcome && <OutcomeBanner outcome={outcome} check={check} />}
          {state === 'disconnected' && failure && (
            <FailureBanner device={device} failure={failure} />
          )}
          <ProblemList device={device} problems={check.problems} />
          {isTablet && isLandscape && sceneLink && (
            <LakeScene shape={getDeviceShape(device)} link={sceneLink} />
          )}
        </>
        <BoatFacts device={device} />
      </Columns>
    </Screen>
  );
}

const styles = StyleSheet.create({
  aside: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
  action: {width: '100%', maxWidth: 480, alignSelf: 'center', gap: SPACING.sm},
});
