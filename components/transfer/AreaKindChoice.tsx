import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  isClosedKind,
  MAP_AREA_KINDS,
  type MapAreaKind,
} from '../../models/mapArea';
import type {PlannedArea} from '../../services/transfer/import/planAreas';
import {SegmentedControl} from '../generic/forms/SegmentedControl';
import {Section} from '../generic/layout/Section';

interface AreaKindChoiceProps {
  areas: PlannedArea[];
  value: MapAreaKind;
  onChange(kind: MapAreaKind): void;
}

/** Shown when the file leaves the kind of a polygon open. */
export function AreaKindChoice({
  areas,
  value,
  onChange,
}: AreaKindChoiceProps): ReactElement | null {
  const {t} = useTranslation();
  const count = areas.filter(area => area.kind === null).length;
  const title = t('transfer.import.areaKindTitle', {count});
  return count === 0 ? null : (
    <Section title={title}>
      <SegmentedControl<MapAreaKind>
        accessibilityLabel={title}
        options={MAP_AREA_KINDS.filter(isClosedKind).map(kind => ({
          value: kind,
          label: t(`areas.kinds.${kind}`),
        }))}
        value={value}
        onChange={onChange}
      />
    </Section>
  );
}
