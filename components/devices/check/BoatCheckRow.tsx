import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Icon} from '../../generic/Icon';
import {ListRow} from '../../generic/ListRow';
import {useBoatCheck} from './useBoatCheck';
import {getVerdict, VERDICT_STYLES} from './verdicts';

const UNCHECKED_STYLE = {icon: 'shield-search', tone: 'accent'} as const;

/** Opens the Boat check, and shows its verdict. */
export function BoatCheckRow({deviceId}: {deviceId: string}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const check = useBoatCheck(deviceId);
  const isChecked = check.state === 'checked';
  const {icon, tone} = isChecked
    ? VERDICT_STYLES[getVerdict(check.report)]
    : UNCHECKED_STYLE;
  return (
    <ListRow
      leading={<Icon name={icon} color={tone} />}
      title={t('boatCheck.title')}
      subtitle={
        isChecked
          ? t(`boatCheck.verdicts.${getVerdict(check.report)}.title`)
          : t(`boatCheck.states.${check.state}.title`)
      }
      onPress={() => navigation.navigate('BoatCheck', {deviceId})}
    />
  );
}
