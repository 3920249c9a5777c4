import {type NavigationProp, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../generic/buttons/Button';
import type {ConnectStackParams} from './navigation';

export function HelpButton(params: ConnectStackParams['Help']): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<NavigationProp<ConnectStackParams>>();
  return (
    <Button
      variant="secondary"
      icon="help-circle-outline"
      label={t('common.help')}
      onPress={() => navigation.navigate('Help', params)}
    />
  );
}
