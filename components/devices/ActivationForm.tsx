import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  ACTIVATION_CODE_LENGTH,
  findActivationCodeProblem,
  formatActivationCode,
  normalizeActivationCode,
} from '../../models/activationCode';
import type {Device, Feature} from '../../models/device';
import {SPACING} from '../../stylesheets';
import {Button} from '../generic/buttons/Button';
import {AppText} from '../generic/display/AppText';
import {TextField} from '../generic/forms/TextField';
import {useServices} from '../generic/hooks/useServices';
import {getCommandErrorText} from '../generic/states/getCommandErrorText';
import {getDeviceShape} from './artwork/deviceShapes';
import {ConnectPrompt} from './ConnectPrompt';
import {HardwareIdRow} from './HardwareIdRow';
import {IllustratedPage} from './IllustratedPage';
import {useLinkState} from './useDevice';
import {useDeviceCommand} from './useDeviceCommand';

const CODE_PLACEHOLDER = formatActivationCode(
  'X'.repeat(ACTIVATION_CODE_LENGTH),
);

interface ActivationFormProps {
  device: Device;
  feature: Feature;
}

export function ActivationForm({
  device,
  feature,
}: ActivationFormProps): ReactElement {
  const {t} = useTranslation();
  const {connections} = useServices();
  const canSend = useLinkState(device.id).state === 'connected';
  const [code, setCode] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const activation = useDeviceCommand(device.id, () =>
    connections.send(device.kind, {type: 'activate', code}),
  );
  const featureName = t(`common.features.${feature}`);
  const problem = findActivationCodeProblem(code);
  const counts = {entered: code.length, total: ACTIVATION_CODE_LENGTH};

  const submitCode = (): void => {
    setIsSubmitted(true);
    if (canSend && !problem && !activation.isPending) {
      activation.mutate();
    }
  };

  const getErrorText = (): string | null => {
    if (activation.isError) {
      return getCommandErrorText(t, activation.error);
    }
    // The screen replaces this form as soon as `feature` is active.
    if (activation.isSuccess) {
      return t('devices.activation.otherFeature', {feature: featureName});
    }
    return problem && (isSubmitted || problem !== 'incomplete')
      ? t(`devices.activation.problems.${problem}`, counts)
      : null;
  };

  return (
    <IllustratedPage
      shape={getDeviceShape(device)}
      link="locked"
      title={t('devices.activation.heading', {feature: featureName})}
      message={t(`devices.activation.benefits.${feature}`)}
      footer={
        <Button
          icon="lock-open-variant-outline"
          label={t(
            activation.isPending
              ? 'devices.activation.sending'
              : 'devices.activation.submit',
          )}
          loading={activation.isPending}
          disabled={!canSend}
          onPress={submitCode}
        />
      }>
      <ConnectPrompt
        device={device}
        message={t('devices.activation.notConnected', {name: device.name})}
      />
      <TextField
        label={t('devices.activation.code')}
        placeholder={CODE_PLACEHOLDER}
        value={formatActivationCode(code)}
        onChangeText={text => {
          setCode(normalizeActivationCode(text));
          setIsSubmitted(false);
          activation.reset();
        }}
        hint={t('devices.activation.codeCount', counts)}
        error={getErrorText()}
        readOnly={activation.isPending}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submitCode}
        maxFontSizeMultiplier={1.3}
        style={styles.code}
      />
      <View>
        <AppText variant="caption" color="secondaryText">
          {t('devices.activation.source')}
        </AppText>
        <HardwareIdRow id={device.id} />
      </View>
    </IllustratedPage>
  );
}

const styles = StyleSheet.create({
  code: {
    paddingVertical: SPACING.md,
    fontSize: 18,
    fontWeight: '600',
    letterSpacing: 0.5,
    textAlign: 'center',
  },
});
