import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {needsReboot} from '../../../models/boatCheck';
import type {BoatCheckReport} from '../../../models/boatCheckReport';
import type {Device} from '../../../models/device';
import type {CorrectionOutcome} from '../../../services/boat/CorrectionService';
import {AppText} from '../../generic/AppText';
import {Button} from '../../generic/Button';
import {Columns} from '../../generic/Columns';
import {Screen} from '../../generic/Screen';
import {useLayout} from '../../generic/useLayout';
import {useServices} from '../../generic/useServices';
import {BoatFacts} from './BoatFacts';
import {OutcomeBanner} from './OutcomeBanner';
import {ProblemList} from './ProblemList';
import {VerdictCard} from './VerdictCard';
import {getVerdict} from './verdicts';

interface ReportPageProps {
  device: Device;
  report: BoatCheckReport;
  outcome: CorrectionOutcome | null;
  onDone(): void;
}

function MainAction({device, report, onDone}: ReportPageProps): ReactElement {
  const {t} = useTranslation();
  const {corrections} = useServices();
  const findings = report.correctableFindings;
  if (findings.length === 0) {
    return (
      <Button
        variant={report.problems.length === 0 ? 'primary' : 'secondary'}
        label={t('common.done')}
        onPress={onDone}
      />
    );
  }
  return (
    <>
      <Button
        icon="auto-fix"
        label={t('boatCheck.correct', {count: findings.length})}
        onPress={() => corrections.correctFindings(device.id, findings)}
      />
      {findings.some(needsReboot) && (
        <AppText variant="caption" color="secondaryText" align="center">
          {t('boatCheck.rebootHint')}
        </AppText>
      )}
    </>
  );
}

/** Success shows only while nothing is left to correct, and a failure only while something is. */
function isOutcomeCurrent(
  outcome: CorrectionOutcome,
  {correctableFindings}: BoatCheckReport,
): boolean {
  return outcome === 'corrected'
    ? correctableFindings.length === 0
    : correctableFindings.length > 0;
}

export function ReportPage(props: ReportPageProps): ReactElement {
  const {device, report, outcome} = props;
  const {isLandscape} = useLayout();
  const action = <MainAction {...props} />;
  return (
    <Screen wide footer={isLandscape ? undefined : action}>
      <Columns>
        <>
          <VerdictCard verdict={getVerdict(report)} />
          {outcome && isOutcomeCurrent(outcome, report) && (
            <OutcomeBanner outcome={outcome} />
          )}
          {isLandscape && action}
        </>
        <>
          <ProblemList device={device} problems={report.problems} />
          <BoatFacts device={device} />
        </>
      </Columns>
    </Screen>
  );
}
