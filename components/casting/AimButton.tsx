import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {SPACING} from '../../stylesheets';
import {Button} from '../generic/buttons/Button';

export function AimButton({spotId}: {spotId: string}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      icon="compass-outline"
      label={t('casting.aim.title')}
      onPress={() => navigation.navigate('SpotAim', {id: spotId})}
      style={styles.button}
    />
  );
}

// Leaves Send boat beside it room for one line at 130% text size.
const styles = StyleSheet.create({button: {paddingHorizontal: SPACING.md}});
