import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';

import {createThemedStyles, SPACING} from '../../../stylesheets';
import {useRestrictionNote} from '../../alerts/useRestrictionNote';
import {AppText} from '../../generic/display/AppText';
import {Icon, type IconName} from '../../generic/display/Icon';
import {useServices} from '../../generic/hooks/useServices';
import {useSettings} from '../../generic/hooks/useSettings';
import type {DepthMapView} from '../../queries/useDepthMap';
import {MapChip} from './MapChip';

function Notice({icon, text}: {icon: IconName; text: string}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <Icon name={icon} size={16} color="secondaryText" />
      <AppText variant="caption" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

interface MapNoticeProps {
  depthMap: DepthMapView;
}

export function MapNotice({depthMap}: MapNoticeProps): ReactElement {
  const restrictionNote = useRestrictionNote();
  return (
    <>
      {restrictionNote && (
        <Notice icon="cellphone-lock" text={restrictionNote} />
      )}
      <ContentNotice depthMap={depthMap} />
    </>
  );
}

/** Why the map shows less than the user might expect. */
function ContentNotice({depthMap}: MapNoticeProps): ReactElement | null {
  const {t} = useTranslation();
  const onlineStatus = useStore(useServices().onlineMap.store).status;
  const sonarMode = useSettings(settings => settings.sonarMode);
  const isWeedSelected = useSettings(
    settings => settings.depthOverlay === 'weed',
  );
  const {weed} = depthMap;
  if (sonarMode && (depthMap.status === 'failed' || weed.status === 'failed')) {
    return (
      <MapChip
        icon="alert-circle-outline"
        label={t('map.notices.buildFailed')}
        trailingIcon="refresh"
        onPress={depthMap.retry}
      />
    );
  }
  if (sonarMode && depthMap.status === 'building' && depthMap.progress > 0) {
    const percent = Math.round(depthMap.progress * 100);
    return (
      <Notice
        icon="progress-clock"
        text={t('map.notices.building', {percent})}
      />
    );
  }
  if (weed.status === 'building' && depthMap.hasEchoes) {
    const percent = Math.round(weed.progress * 100);
    return (
      <Notice icon="progress-clock" text={t('map.weed.searching', {percent})} />
    );
  }
  if (sonarMode && isWeedSelected && depthMap.map && !depthMap.hasEchoes) {
    return <Notice icon="information-outline" text={t('map.weed.unknown')} />;
  }
  return onlineStatus === 'offline' || onlineStatus === 'failed' ? (
    <Notice icon="cloud-off-outline" text={t(`map.notices.${onlineStatus}`)} />
  ) : null;
}

const useStyles = createThemedStyles(({colors}) => ({
  notice: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: SPACING.sm,
    backgroundColor: colors.overlay,
    pointerEvents: 'none',
  },
  text: {flexShrink: 1},
}));
