import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {needsReboot} from '../../../models/boatCheck';
import type {Device} from '../../../models/device';
import {Button} from '../../generic/buttons/Button';
import {AppText} from '../../generic/display/AppText';
import {useServices} from '../../generic/hooks/useServices';
import {useConnectionActions} from '../useConnectionActions';
import {useLinkState} from '../useDevice';
import type {BoatCheck} from './useBoatCheck';

interface MainActionProps {
  device: Device;
  check: BoatCheck;
}

export function MainAction({device, check}: MainActionProps): ReactElement {
  const {t} = useTranslation();
  const {goBack} = useNavigation();
  const {corrections} = useServices();
  const {connect} = useConnectionActions();
  const {state} = useLinkState(device.id);
  const findings = check.correctableFindings;
  if (state !== 'connected') {
    const isConnecting = state !== 'disconnected';
    return (
      <Button
        label={t(isConnecting ? `devices.states.${state}` : 'devices.connect')}
        loading={isConnecting}
        onPress={() => connect(device)}
      />
    );
  }
  if (findings.length === 0) {
    const hasPassed = check.verdict === 'passed';
    return (
      <Button
        variant={hasPassed ? 'primary' : 'secondary'}
        label={t(hasPassed ? 'common.done' : 'common.close')}
        onPress={goBack}
      />
    );
  }
  return (
    <>
      <Button
        icon="auto-fix"
        label={t('boatCheck.correct', {count: findings.length})}
        onPress={() => corrections.correctFindings(device.id, findings)}
      />
      {findings.some(needsReboot) && (
        <AppText variant="caption" color="secondaryText" align="center">
          {t('boatCheck.rebootHint')}
        </AppText>
      )}
    </>
  );
}
