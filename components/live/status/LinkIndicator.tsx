import {range} from 'd3-array';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {getSignalLevel, MAX_SIGNAL_LEVEL} from '../../../models/signal';
import {getFreshStatus} from '../../../services/connection/selectors';
import type {Connection} from '../../../services/connection/types';
import {createThemedStyles, SPACING} from '../../../stylesheets';
import {AppText} from '../../generic/display/AppText';
import {Icon} from '../../generic/display/Icon';

const STATE_ICONS = {
  connected: {name: 'check-circle', color: 'success'},
  connecting: {name: 'sync', color: 'secondaryText'},
  lost: {name: 'alert', color: 'warning'},
  disconnected: {name: 'link-off', color: 'danger'},
} as const;

interface LinkIndicatorProps {
  connection: Connection;
  hasName?: boolean;
}

export function LinkIndicator({
  connection,
  hasName = false,
}: LinkIndicatorProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {state, device} = connection;
  const {name} = device;
  const rssi = getFreshStatus(connection)?.rssi ?? null;
  const level = rssi === null ? null : getSignalLevel(rssi);
  return (
    <View
      accessible
      accessibilityLabel={
        level === null
          ? t(`live.status.link.${state}`, {name})
          : t('live.status.linkWithSignal', {name, level})
      }
      style={styles.indicator}>
      <Icon name={device.kind === 'boat' ? 'ferry' : 'radar'} size={18} />
      {hasName && (
        <AppText
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
          style={styles.name}>
          {name}
        </AppText>
      )}
      {level === null ? (
        <Icon size={16} {...STATE_ICONS[state]} />
      ) : (
        <SignalBars level={level} />
      )}
    </View>
  );
}

function SignalBars({level}: {level: number}): ReactElement {
  const styles = useStyles();
  const activeStyle = level === 1 ? styles.weakBar : styles.activeBar;
  return (
    <View style={styles.bars}>
      {range(MAX_SIGNAL_LEVEL).map(index => (
        <View
          key={index}
          style={[
            styles.bar,
            {height: 5 + 3 * index},
            index < level && activeStyle,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  indicator: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  name: {maxWidth: 132},
  bars: {flexDirection: 'row', alignItems: 'flex-end', gap: 1.5},
  bar: {width: 3, borderRadius: 1, backgroundColor: colors.separator},
  activeBar: {backgroundColor: colors.success},
  weakBar: {backgroundColor: colors.warning},
}));
