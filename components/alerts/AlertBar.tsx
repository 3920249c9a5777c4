import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/shallow';

import {type Alert, getAlertId} from '../../models/alert';
import {
  createThemedStyles,
  RADIUS,
  SPACING,
  TOUCH_TARGET,
  useTheme,
  withOpacity,
} from '../../stylesheets';
import {GestureTouchable} from '../generic/buttons/GestureTouchable';
import {AppText} from '../generic/display/AppText';
import {Icon} from '../generic/display/Icon';
import {useAnnouncement} from '../generic/hooks/useAnnouncement';
import {useServices} from '../generic/hooks/useServices';
import {type AlertAction, useAlertContent} from './useAlertContent';

export function usePersistentAlerts(): Alert[] {
  return useStore(
    useServices().alerts.store,
    useShallow(({alerts}) => alerts.filter(alert => alert.severity !== 'info')),
  );
}

/** Shows one alert at a time, so that the readings keep their space. */
export function AlertBar(): ReactElement | null {
  const [alert, ...queuedAlerts] = usePersistentAlerts();
  return alert ? (
    <AlertRow
      key={getAlertId(alert)}
      alert={alert}
      queuedCount={queuedAlerts.length}
    />
  ) : null;
}

interface AlertRowProps {
  alert: Alert;
  queuedCount: number;
}

function AlertRow({alert, queuedCount}: AlertRowProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const {message, actions} = useAlertContent()(alert);
  const isSafety = alert.severity === 'safety';
  const tone = isSafety ? 'danger' : 'warning';
  useAnnouncement(message);
  return (
    <View
      style={[
        styles.row,
        {
          borderColor: colors[tone],
          backgroundColor: withOpacity(colors[tone], 0.16),
        },
      ]}>
      <View style={[styles.body, actions.length > 1 && styles.wideBody]}>
        <View style={styles.symbol}>
          <Icon name={isSafety ? 'alert-octagon' : 'alert'} color={tone} />
          {queuedCount > 0 && (
            <AppText
              variant="caption"
              accessibilityLabel={t('alerts.queued', {number: queuedCount})}>
              +{queuedCount}
            </AppText>
          )}
        </View>
        <AppText
          variant="label"
          accessibilityRole="alert"
          maxFontSizeMultiplier={1.3}
          style={styles.message}>
          {message}
        </AppText>
      </View>
      <View style={styles.actions}>
        {actions.map(action => (
          <ActionButton key={action.label} {...action} />
        ))}
      </View>
    </View>
  );
}

/** A gesture button, so that it works while another finger holds the joystick. */
function ActionButton({label, onPress}: AlertAction): ReactElement {
  const styles = useStyles();
  return (
    <GestureTouchable
      accessibilityLabel={label}
      onPress={onPress}
      containerStyle={styles.buttonContainer}
      style={styles.button}>
      <AppText variant="label" align="center" maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </GestureTouchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
    padding: SPACING.xs,
    paddingLeft: SPACING.sm,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  body: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 160,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  // Two buttons go below the message on an upright phone.
  wideBody: {flexBasis: 240},
  symbol: {alignItems: 'center'},
  message: {flex: 1, paddingVertical: 2, fontSize: 13, lineHeight: 17},
  actions: {flexDirection: 'row', gap: SPACING.sm, maxWidth: '100%'},
  buttonContainer: {flexShrink: 1},
  button: {
    minWidth: 60,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS - SPACING.xs,
    backgroundColor: colors.raisedSurface,
  },
}));
