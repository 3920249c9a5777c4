import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';

import type {SonarSource} from '../../../services/sonar/sonarSource';
import {SPACING} from '../../../stylesheets';
import {AppText} from '../../generic/AppText';
import {Button} from '../../generic/Button';
import {LockBadge} from '../../generic/LockBadge';

/** Takes the picture's place when there is no sonar, or a locked one. */
export function SonarUnavailable({
  lockedSource,
}: {
  lockedSource: SonarSource | null;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <AppText variant="heading" align="center" accessibilityRole="header">
        {t(
          lockedSource
            ? 'sonar.states.lockedTitle'
            : 'sonar.states.noSonarTitle',
        )}
      </AppText>
      <AppText color="secondaryText" align="center" style={styles.message}>
        {lockedSource
          ? t('sonar.states.locked', {name: lockedSource.deviceName})
          : t('sonar.states.noSonar')}
      </AppText>
      {lockedSource ? (
        <LockBadge deviceId={lockedSource.deviceId} feature="sonar" />
      ) : (
        <Button
          variant="secondary"
          icon="radar"
          label={t('sonar.states.connect')}
          onPress={() => navigation.navigate('Connect', {kind: 'sonar'})}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  message: {maxWidth: 320},
});
