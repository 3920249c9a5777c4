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
  const check = useBoatCheck(deviceId);
  const [wasOpened, setWasOpened] = useState(false);
  const action = {
    label: t('boatCheck.title'),
    onPress: () => {
      setWasOpened(true);
      navigation.navigate('BoatCheck', {deviceId});
    },
  };
  if (check.state === 'unreadable') {
    return (
      <Notice
        {...VERDICT_STYLES.driving}
        message={t('boatCheck.notices.driving', {
          problem: t('boatCheck.states.unreadable.title'),
        })}
        action={action}
      />
    );
  }
  const problem = check.state === 'checked' && check.report.problems.at(0);
  if (!problem || (problem.blocks === 'nothing' && wasOpened)) {
    return null;
  }
  return (
    <Notice
      {...VERDICT_STYLES[problem.blocks]}
      message={t(`boatCheck.notices.${problem.blocks}`, {
        problem: getProblemText(t, problem).title,
      })}
      action={action}
    />
  );
}
