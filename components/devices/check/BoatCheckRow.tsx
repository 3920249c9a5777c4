import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Icon} from '../../generic/display/Icon';
import {ListRow} from '../../generic/layout/ListRow';
import {useBoatCheck} from './useBoatCheck';
import {VERDICT_STYLES} from './verdicts';

/** Opens the Boat check, and shows its verdict. */
export function BoatCheckRow({deviceId}: {deviceId: string}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {verdict} = useBoatCheck(deviceId);
  const {icon, tone} = VERDICT_STYLES[verdict];
  return (
    <ListRow
      leading={<Icon name={icon} color={tone} />}
      title={t('boatCheck.title')}
      subtitle={t(`boatCheck.verdicts.${verdict}.title`)}
      onPress={() => navigation.navigate('BoatCheck', {deviceId})}
    />
  );
}
