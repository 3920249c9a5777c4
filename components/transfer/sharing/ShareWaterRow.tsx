import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ListRow} from '../../generic/layout/ListRow';

export function ShareWaterRow({onPress}: {onPress(): void}): ReactElement {
  const {t} = useTranslation();
  return (
    <ListRow
      icon="share-variant-outline"
      title={t('sharing.title')}
      subtitle={t('sharing.hint')}
      onPress={onPress}
    />
  );
}
