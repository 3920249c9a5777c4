import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {hasCapability} from '../../../models/device';
import {getDrivenLengthM} from '../../../models/missionPlan';
import {SpeedField} from '../../autopilot/SpeedField';
import {TripSummary} from '../../autopilot/TripSummary';
import {Button} from '../../generic/buttons/Button';
import {RoundButton} from '../../generic/buttons/RoundButton';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {useAutopilotBoat} from '../overview/useAutopilotBoat';
import type {TripPreview} from '../overview/useTripPreview';
import {PanelCard} from './PanelCard';

interface TripCardProps {
  trip: TripPreview;
  title: string;
  /** Precedes the lengths of the plan. */
  description?: string;
  /** Shown with the speed, in place of the summary and `children`. */
  options?: ReactNode;
  onSpeedChange?(speedMps: number | null): void;
  footer: ReactNode;
  onClose(): void;
}

/** The card of every trip's preview. The rarer choices are on a second page, which leaves the map its room. */
export function TripCard({
  trip: {request, plan, isPlanning, areOptionsOpen, setAreOptionsOpen},
  title,
  description,
  options,
  onSpeedChange,
  footer,
  onClose,
  children,
}: PropsWithChildren<TripCardProps>): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const boat = useAutopilotBoat();
  const speedField = onSpeedChange &&
    request &&
    'speedMps' in request &&
    boat &&
    hasCapability(boat.device, 'tripSpeed') && (
      <SpeedField speedMps={request.speedMps} onChange={onSpeedChange} />
    );
  const getLengthText = (): string | null => {
    if (plan?.status !== 'ok') {
      return isPlanning ? t('autopilot.preview.planning') : null;
    }
    const out = formatter.formatDistance(plan.outboundLengthM);
    const back = formatter.formatDistance(plan.returnLengthM);
    return plan.mission.turnIndex === undefined
      ? formatter.formatDistance(getDrivenLengthM(plan))
      : t('autopilot.preview.lengths', {out, back});
  };

  return (
    <PanelCard
      title={title}
      subtitle={[description, getLengthText()].filter(Boolean).join(' · ')}
      actions={
        (options || speedField) && (
          <RoundButton
            icon="tune-variant"
            variant="plain"
            color="accent"
            selected={areOptionsOpen}
            accessibilityLabel={t('autopilot.preview.options')}
            onPress={() => setAreOptionsOpen(!areOptionsOpen)}
          />
        )
      }
      footer={
        areOptionsOpen ? (
          <Button
            label={t('common.done')}
            onPress={() => setAreOptionsOpen(false)}
          />
        ) : (
          footer
        )
      }
      onClose={onClose}>
      {plan && (!areOptionsOpen || plan.status === 'refused') && (
        <TripSummary plan={plan} />
      )}
      {areOptionsOpen ? (
        <>
          {options}
          {speedField}
        </>
      ) : (
        children
      )}
    </PanelCard>
  );
}
