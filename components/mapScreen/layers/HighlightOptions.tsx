import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {BandScale} from '../../../models/depthLayer';
import {SPACING} from '../../../stylesheets';
import {RoundButton} from '../../generic/buttons/RoundButton';
import {AppText} from '../../generic/display/AppText';
import {SwitchRow} from '../../generic/forms/SwitchRow';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {formatLevel} from '../../map/content/formatLevel';
import type {DepthHighlight} from '../../map/content/useDepthOverlay';

interface LimitStepperProps {
  limit: 'from' | 'to';
  levelM: number;
  index: number;
  bandCount: number;
  onChange(index: number): void;
}

function LimitStepper({
  limit,
  levelM,
  index,
  bandCount,
  onChange,
}: LimitStepperProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  return (
    <View style={styles.stepper}>
      <RoundButton
        icon="minus"
        accessibilityLabel={t(`map.layers.${limit}.shallower`)}
        disabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <View accessible accessibilityLiveRegion="polite" style={styles.value}>
        <AppText variant="caption" color="secondaryText">
          {t(`map.layers.${limit}.label`)}
        </AppText>
        <AppText variant="strong">
          {`${formatLevel(levelM, formatter)}\u00A0${formatter.depthUnit}`}
        </AppText>
      </View>
      <RoundButton
        icon="plus"
        accessibilityLabel={t(`map.layers.${limit}.deeper`)}
        disabled={index === bandCount - 1}
        onPress={() => onChange(index + 1)}
      />
    </View>
  );
}

interface HighlightOptionsProps {
  scale: BandScale;
  onChange(highlight: DepthHighlight | null): void;
}

/** The range moves by whole bands, and a limit that passes the other one moves both. */
export function HighlightOptions({
  scale: {levels, interval, highlight},
  onChange,
}: HighlightOptionsProps): ReactElement {
  const {t} = useTranslation();
  const middleIndex = Math.floor(levels.length / 2);
  const setRange = (fromIndex: number, toIndex: number): void =>
    onChange({fromM: levels[fromIndex], toM: levels[toIndex]});
  return (
    <>
      <SwitchRow
        title={t('map.layers.highlight')}
        value={highlight !== null}
        onChange={isOn =>
          isOn
            ? setRange(Math.max(0, middleIndex - 1), middleIndex)
            : onChange(null)
        }
      />
      {highlight && (
        <View style={styles.limits}>
          <LimitStepper
            limit="from"
            levelM={levels[highlight.fromIndex]}
            index={highlight.fromIndex}
            bandCount={levels.length}
            onChange={index =>
              setRange(index, Math.max(index, highlight.toIndex))
            }
          />
          <LimitStepper
            limit="to"
            levelM={levels[highlight.toIndex] + interval}
            index={highlight.toIndex}
            bandCount={levels.length}
            onChange={index =>
              setRange(Math.min(index, highlight.fromIndex), index)
            }
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  limits: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
  },
  stepper: {flexGrow: 1, flexDirection: 'row', alignItems: 'center'},
  value: {flexGrow: 1, minWidth: 52, alignItems: 'center'},
});
