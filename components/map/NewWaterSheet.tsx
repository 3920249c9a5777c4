import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Position} from '../../models/position';
import type {Water} from '../../models/water';
import {AppText} from '../generic/display/AppText';
import {useServices} from '../generic/hooks/useServices';
import {NameSheet} from '../generic/overlays/NameSheet';

interface NewWaterSheetProps {
  position: Position;
  onCreated?(water: Water): void;
  onClose(): void;
}

export function NewWaterSheet({
  position,
  onCreated,
  onClose,
}: NewWaterSheetProps): ReactElement {
  const {t} = useTranslation();
  const {currentWater} = useServices();
  return (
    <NameSheet
      title={t('map.water.create')}
      initialName=""
      onSave={name => currentWater.create(name, position).then(onCreated)}
      onClose={onClose}>
      <AppText color="secondaryText">{t('map.water.createHint')}</AppText>
    </NameSheet>
  );
}
