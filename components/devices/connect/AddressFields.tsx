import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {hostSchema, portSchema} from '../../../models/devicePreset';
import {SPACING} from '../../../stylesheets';
import {AppText} from '../../generic/display/AppText';
import {TextField} from '../../generic/forms/TextField';
import {ScrollIntoView} from '../../generic/layout/ScrollIntoView';

export interface AddressDraft {
  host: string;
  port: string;
}

interface AddressFieldsProps {
  draft: AddressDraft;
  exampleHost: string;
  showsErrors: boolean;
  onChange(changes: Partial<AddressDraft>): void;
}

export function AddressFields({
  draft,
  exampleHost,
  showsErrors,
  onChange,
}: AddressFieldsProps): ReactElement {
  const {t} = useTranslation();
  const isHostInvalid =
    showsErrors && !hostSchema.safeParse(draft.host).success;
  const isPortInvalid =
    showsErrors && !portSchema.safeParse(draft.port).success;
  return (
    <ScrollIntoView
      isEnabled={isHostInvalid || isPortInvalid}
      style={styles.container}>
      <View style={styles.fields}>
        <TextField
          label={t('devices.flow.host')}
          value={draft.host}
          // The decimal keypad has a comma instead of a dot in most of Europe.
          onChangeText={host => onChange({host: host.replace(/,/g, '.')})}
          error={
            isHostInvalid
              ? t('devices.flow.hostError', {example: exampleHost})
              : null
          }
          inputMode="decimal"
          containerStyle={styles.host}
        />
        <TextField
          label={t('devices.flow.port')}
          value={draft.port}
          onChangeText={port => onChange({port})}
          error={isPortInvalid ? t('devices.flow.portError') : null}
          inputMode="numeric"
          containerStyle={styles.port}
        />
      </View>
      <AppText variant="caption" color="secondaryText">
        {t('devices.flow.addressHint')}
      </AppText>
    </ScrollIntoView>
  );
}

const styles = StyleSheet.create({
  container: {gap: SPACING.xs},
  fields: {flexDirection: 'row', gap: SPACING.sm},
  host: {flex: 2},
  port: {flex: 1},
});
