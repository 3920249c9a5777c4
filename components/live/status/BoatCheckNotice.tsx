import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {getProblemText} from '../../devices/check/getProblemText';
import {useBoatCheck} from '../../devices/check/useBoatCheck';
import {VERDICT_STYLES} from '../../devices/check/verdicts';
import {Notice} from './Notice';

/** The most severe problem. One that blocks nothing gives its height back once the user has opened the Boat check. */
export function BoatCheckNotice({
  deviceId,
}: {
  deviceId: string;
}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {verdict, problems} = useBoatCheck(deviceId);
  const [wasOpened, setWasOpened] = useState(false);
  const action = {
    label: t('boatCheck.notice.action'),
    accessibilityLabel: t('boatCheck.title'),
    onPress: () => {
      setWasOpened(true);
      navigation.navigate('BoatCheck', {deviceId});
    },
  };
  if (verdict === 'unreadable') {
    return (
      <Notice
        {...VERDICT_STYLES.unreadable}
        message={t('boatCheck.verdicts.unreadable.title')}
        action={action}
      />
    );
  }
  const problem = problems.at(0);
  if (!problem || (problem.blocks === 'nothing' && wasOpened)) {
    return null;
  }
  const {title} = getProblemText(t, problem);
  return (
    <Notice
      {...VERDICT_STYLES[problem.blocks]}
      message={
        problem.blocks === 'trips'
          ? t('boatCheck.notice.tripsLocked', {problem: title})
          : title
      }
      action={action}
    />
  );
}
