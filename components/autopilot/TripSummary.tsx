import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';

import {
  type AcceptedPlan,
  getDrivenLengthM,
  getStretchLengthM,
  MAX_IGNORED_STRETCH_M,
  MAX_LEG_M,
  type MissionPlan,
} from '../../models/missionPlan';
import {createThemedStyles, RADIUS, SPACING} from '../../stylesheets';
import {AppText} from '../generic/display/AppText';
import {Icon, type IconName} from '../generic/display/Icon';
import {useFormatter} from '../generic/hooks/useFormatter';
import {useLayout} from '../generic/hooks/useLayout';
import {useServices} from '../generic/hooks/useServices';
import {Banner} from '../generic/states/Banner';
import {useMissionValue} from './useMissionValue';

/** Until the boat has shown its own on a trip. */
const TYPICAL_SPEED_MPS = 1.2;
/** Passes never reach the corners of an outline. */
const MIN_FULL_COVERAGE = 0.9;
/** They replace the labels where the figures share one line. No icon says "least depth". */
const FIGURE_ICONS: Partial<Record<string, IconName>> = {
  time: 'clock-outline',
  battery: 'battery-arrow-down-outline',
};

/** The figures and warnings of a plan, or why it was refused. */
export function TripSummary({plan}: {plan: MissionPlan}): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {background, charts} = useServices();
  const {restriction} = useStore(background.store);
  if (plan.status === 'refused') {
    const {reason, obstacleKind = 'island'} = plan;
    return (
      <Banner
        tone="danger"
        message={t(`autopilot.refusals.${reason}`, {
          where: t(`autopilot.obstacles.${obstacleKind}`),
          distance: formatter.formatDistance(MAX_LEG_M),
        })}
        action={
          reason === 'chartUnavailable'
            ? {label: t('common.retry'), onPress: () => charts.reload()}
            : undefined
        }
      />
    );
  }
  const {stretches, trailWarning, coveredFraction = 1} = plan;
  const {deferredPassCount = 0} = plan.mission;
  const unmeasuredM = getStretchLengthM(stretches);
  const isSuspect = stretches.some(({kind}) => kind === 'suspect');
  return (
    <>
      {trailWarning && (
        <TripNote
          icon="alert-outline"
          text={t(`autopilot.return.${trailWarning}`)}
        />
      )}
      {(isSuspect || unmeasuredM > MAX_IGNORED_STRETCH_M) && (
        <TripNote
          icon={isSuspect ? 'alert-outline' : 'dots-horizontal'}
          text={t(`autopilot.preview.${isSuspect ? 'suspect' : 'unsurveyed'}`, {
            distance: formatter.formatDistance(unmeasuredM),
          })}
        />
      )}
      <TripFigures plan={plan} />
      {coveredFraction < MIN_FULL_COVERAGE && (
        <TripNote
          icon="vector-difference-ba"
          text={t('autopilot.preview.coverage', {
            percentage: Math.round(100 * coveredFraction),
          })}
        />
      )}
      {deferredPassCount > 0 && (
        <TripNote
          icon="progress-clock"
          text={t('autopilot.preview.deferred', {count: deferredPassCount})}
        />
      )}
      {restriction && (
        <TripNote icon="alert-outline" text={t('background.keepOnScreen')} />
      )}
    </>
  );
}

function TripFigures({plan}: {plan: AcceptedPlan}): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles();
  const neededPct = useMissionValue(
    missions => missions.estimateBattery(plan)?.neededPct ?? null,
  );
  const {isTall} = useLayout();
  const {range} = useServices();
  const cruiseSpeedMps = useStore(range.store, state => state.cruiseSpeedMps);
  const speedMps = plan.mission.speedMps ?? cruiseSpeedMps ?? TYPICAL_SPEED_MPS;
  const figures = {
    time: t('autopilot.preview.minutes', {
      minutes: Math.ceil(getDrivenLengthM(plan) / speedMps / 60),
    }),
    leastDepth: formatter.formatDepth(plan.leastDepthM),
    ...(neededPct !== null && {battery: `${neededPct}%`}),
  };
  return (
    <View style={isTall ? styles.figures : styles.inlineFigures}>
      {(Object.keys(figures) as (keyof typeof figures)[]).map(name => {
        const label = t(`autopilot.preview.${name}`);
        const icon = isTall ? undefined : FIGURE_ICONS[name];
        return (
          <View
            key={name}
            accessible
            accessibilityLabel={`${label}: ${figures[name]}`}
            style={isTall ? styles.figure : styles.inlineFigure}>
            {icon ? (
              <Icon name={icon} size={20} color="secondaryText" />
            ) : (
              <AppText variant="caption" color="secondaryText" align="center">
                {label}
              </AppText>
            )}
            <AppText variant="strong">{figures[name]}</AppText>
          </View>
        );
      })}
    </View>
  );
}

function TripNote({icon, text}: {icon: IconName; text: string}): ReactElement {
  const styles = useStyles();
  return (
    <View accessibilityLiveRegion="polite" style={styles.note}>
      <Icon name={icon} size={20} color="warning" />
      <AppText variant="caption" color="warning" style={styles.noteText}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  figures: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  figure: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'column-reverse',
    justifyContent: 'flex-end',
    alignItems: 'center',
  },
  inlineFigures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    paddingHorizontal: SPACING.xs,
  },
  inlineFigure: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  noteText: {flex: 1},
}));
