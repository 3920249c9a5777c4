import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../generic/AppText';
import {ChoiceRow} from '../../generic/ChoiceRow';
import type {IconName} from '../../generic/Icon';
import {ListRow} from '../../generic/ListRow';
import {useFormat} from '../../generic/useFormat';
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
}: SpotPositionFieldProps): ReactElement[] {
  const {t} = useTranslation();
  const format = useFormat();
  return options.map(({source, position, depthM}, index) => {
    const title = t(`records.spot.sources.${source}`);
    const coordinates = format.coordinates(position);
    const depth = depthM === null ? null : format.depth(depthM);
    return options.length > 1 ? (
      <ChoiceRow
        key={source}
        icon={SOURCE_ICONS[source] ?? 'map-marker'}
        title={depth ? `${title} · ${depth}` : title}
        subtitle={coordinates}
        selected={index === selectedIndex}
        onPress={() => onChange(index)}
      />
    ) : (
      <ListRow
        key={source}
        icon="map-marker"
        title={title}
        subtitle={coordinates}
        trailing={depth && <AppText variant="reading">{depth}</AppText>}
      />
    );
  });
}
