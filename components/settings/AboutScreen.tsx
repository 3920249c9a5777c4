import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Wordmark} from '../../assets/brand/Wordmark';
import {shareDiagnosticLog} from '../../services/transfer/shareDiagnosticLog';
import {SPACING, useTheme} from '../../stylesheets';
import {AppText} from '../generic/display/AppText';
import {useServices} from '../generic/hooks/useServices';
import {Columns} from '../generic/layout/Columns';
import {ListRow} from '../generic/layout/ListRow';
import {Screen} from '../generic/layout/Screen';
import {Section} from '../generic/layout/Section';
import {useToast} from '../generic/overlays/useToast';
import {Banner} from '../generic/states/Banner';
import type {SettingsScreenProps} from '../navigation';

export function AboutScreen({
  navigation,
}: SettingsScreenProps<'About'>): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const services = useServices();
  const showToast = useToast();
  const {appVersion} = services.adapters.config;
  const shareLog = useMutation({
    mutationFn: () => shareDiagnosticLog(services),
    onError: () => showToast(t('settings.about.logFailed')),
  });
  return (
    <Screen wide>
      <View style={styles.brand}>
        <Wordmark height={48} color={colors.accent} />
        <AppText variant="strong">
          {t('settings.about.version', {version: appVersion})}
        </AppText>
        <AppText color="secondaryText" align="center">
          {t('settings.about.tagline')}
        </AppText>
      </View>
      <Columns>
        <Section title={t('settings.about.privacy')}>
          <View style={styles.statements}>
            <Banner
              icon="shield-check-outline"
              message={t('settings.about.privacyLocal')}
            />
            <Banner icon="earth" message={t('settings.about.privacyMap')} />
            <Banner
              icon="update"
              message={t('settings.about.privacyFirmware')}
            />
          </View>
        </Section>
        <Section>
          <ListRow
            icon="text-box-search-outline"
            title={t('settings.about.shareLog')}
            subtitle={t('settings.about.logHint')}
            onPress={() => shareLog.mutate()}
          />
          <ListRow
            icon="license"
            title={t('settings.about.licenses')}
            onPress={() => navigation.navigate('Licenses')}
          />
        </Section>
      </Columns>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.xl},
  statements: {gap: SPACING.sm},
});
