import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  isClosedKind,
  MAP_AREA_KINDS,
  type MapAreaKind,
} from '../../models/mapArea';
import type {ImportOptions} from '../../services/transfer/import/commitImport';
import {
  resolveAreas,
  type PlannedArea,
} from '../../services/transfer/import/planAreas';
import {createThemedStyles, RADIUS} from '../../stylesheets';
import {SegmentedControl} from '../generic/forms/SegmentedControl';
import {Section} from '../generic/layout/Section';
import {RecordMap} from '../map/RecordMap';
import {useActiveAreas} from '../queries/useMapAreas';

const MAP_HEIGHT_DP = 220;

interface AreaPreviewProps {
  areas: PlannedArea[];
  options: ImportOptions;
  onKindChange(kind: MapAreaKind): void;
}

/** The chosen water's chart as it would be after the import, and the choice that the file leaves open. */
export function AreaPreview({
  areas,
  options: {areaKind, water},
  onKindChange,
}: AreaPreviewProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const storedAreas = useActiveAreas(
    water.type === 'existing' ? water.waterId : null,
  );
  const shownAreas = useMemo(
    () => [...storedAreas, ...resolveAreas(areas, areaKind)],
    [storedAreas, areas, areaKind],
  );
  const count = areas.filter(area => area.kind === null).length;
  const title = t('transfer.import.areaKindTitle', {count});
  return (
    <>
      <View aria-hidden style={styles.map}>
        <RecordMap areas={shownAreas} />
      </View>
      {count > 0 && (
        <Section title={title}>
          <SegmentedControl<MapAreaKind>
            accessibilityLabel={title}
            options={MAP_AREA_KINDS.filter(isClosedKind).map(value => ({
              value,
              label: t(`areas.kinds.${value}`),
            }))}
            value={areaKind}
            onChange={onKindChange}
          />
        </Section>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  map: {
    height: MAP_HEIGHT_DP,
    overflow: 'hidden',
    borderRadius: RADIUS,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
  },
}));
