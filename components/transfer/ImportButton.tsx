import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../generic/buttons/Button';

/** The second action of an empty state that an import can fill. */
export function ImportButton(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      icon="tray-arrow-down"
      label={t('deviceless.import')}
      onPress={() => navigation.navigate('Import')}
    />
  );
}
