import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../../stylesheets';
import {AppText} from '../../generic/display/AppText';
import type {IconName} from '../../generic/display/Icon';
import {ChoiceRow} from '../../generic/forms/ChoiceRow';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {useLayout} from '../../generic/hooks/useLayout';
import {ListRow} from '../../generic/layout/ListRow';
import type {SpotDraft} from '../../saveSpot/useSaveSpot';

const SOURCE_ICONS: Partial<Record<SpotDraft['source'], IconName>> = {
  boat: 'ferry',
  sonar: 'radar',
};

interface SpotPositionFieldProps {
  options: SpotDraft[];
  selectedIndex: number;
  onChange(index: number): void;
}

/** Where a new spot lies; a choice when two devices each have a position. */
export function SpotPositionField({
  options,
  selectedIndex,
  onChange,
}: SpotPositionFieldProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {isLandscape} = useLayout();
  if (options.length === 1) {
    const [{source, position, depthM}] = options;
    return (
      <ListRow
        icon="map-marker"
        title={t(`records.spot.sources.${source}`)}
        subtitle={formatter.formatCoordinates(position)}
        trailing={
          depthM !== null && (
            <AppText variant="reading">{formatter.formatDepth(depthM)}</AppText>
          )
        }
      />
    );
  }
  return (
    <View style={isLandscape && styles.row}>
      {options.map(({source, position, depthM}, index) => (
        <View key={source} style={isLandscape && styles.column}>
          <ChoiceRow
            icon={
              isLandscape ? undefined : (SOURCE_ICONS[source] ?? 'map-marker')
            }
            title={t(`records.spot.sources.${source}`)}
            subtitle={
              depthM === null
                ? formatter.formatCoordinates(position)
                : formatter.formatDepth(depthM)
            }
            selected={index === selectedIndex}
            onPress={() => onChange(index)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.xl},
  column: {flex: 1},
});
