import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../../stylesheets';
import {RoundButton} from '../../generic/buttons/RoundButton';

interface TransferButtonsProps {
  color: 'accent' | 'onNavigationBar';
  onExport(): void;
}

/** The list's Import and Export. */
export function TransferButtons({
  color,
  onExport,
}: TransferButtonsProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <RoundButton
        icon="tray-arrow-down"
        variant="plain"
        color={color}
        accessibilityLabel={t('records.import')}
        onPress={() => navigation.navigate('Import')}
      />
      <RoundButton
        icon="export-variant"
        variant="plain"
        color={color}
        accessibilityLabel={t('records.export')}
        onPress={onExport}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.xs},
});
