import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Device} from '../../../models/device';
import {createThemedStyles, RADIUS, SPACING} from '../../../stylesheets';
import {AppText} from '../../generic/AppText';
import {Icon} from '../../generic/Icon';
import {DeviceThumbnail} from '../artwork/DeviceThumbnail';

interface VersionCardProps {
  device: Device;
  availableVersion: string;
}

export function VersionCard({
  device,
  availableVersion,
}: VersionCardProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <DeviceThumbnail shape={device.kind} size={96} />
      <View style={styles.versions}>
        <View accessible style={styles.version}>
          <AppText variant="reading" color="secondaryText">
            {device.firmware}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {t('firmware.installedVersion')}
          </AppText>
        </View>
        <Icon name="arrow-right" color="secondaryText" />
        <View accessible style={styles.version}>
          <AppText variant="reading" color="accent">
            {availableVersion}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {t('firmware.availableVersion')}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  versions: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    padding: SPACING.sm,
  },
  version: {flexShrink: 1, alignItems: 'center'},
}));
