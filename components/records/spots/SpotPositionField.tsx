import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../generic/display/AppText';
import type {IconName} from '../../generic/display/Icon';
import {ChoiceRow} from '../../generic/forms/ChoiceRow';
import {useFormatter} from '../../generic/hooks/useFormatter';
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
    <View>
      {options.map(({source, position, depthM}, index) => (
        <ChoiceRow
          key={source}
          icon={SOURCE_ICONS[source] ?? 'map-marker'}
          title={t(`records.spot.sources.${source}`)}
          subtitle={
            depthM === null
              ? formatter.formatCoordinates(position)
              : formatter.formatDepth(depthM)
          }
          selected={index === selectedIndex}
          onPress={() => onChange(index)}
        />
      ))}
    </View>
  );
}
