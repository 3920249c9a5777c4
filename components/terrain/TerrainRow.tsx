import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ListRow} from '../generic/layout/ListRow';

/** The entry to the 3D view. */
export function TerrainRow({onPress}: {onPress(): void}): ReactElement {
  const {t} = useTranslation();
  return (
    <ListRow icon="rotate-3d" title={t('terrain.title')} onPress={onPress} />
  );
}
