import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Scan} from '../../../../models/scan';
import type {ScanSeries} from '../../../../models/scanSeries';
import {SPACING} from '../../../../stylesheets';
import {AppText} from '../../../generic/display/AppText';
import {useFormatter} from '../../../generic/hooks/useFormatter';
import {Screen} from '../../../generic/layout/Screen';
import {EmptyState} from '../../../generic/states/EmptyState';
import {LoadingState} from '../../../generic/states/LoadingState';
import {useScanSeries} from '../../../queries/useScanSeries';
import {getScanTitle} from '../scanText';

interface SeriesLoaderProps {
  scan: Scan;
  /** For a chart inside a page: a problem takes one line instead of the screen. */
  isInline?: boolean;
  /** Gets a series with at least one depth. */
  children(series: ScanSeries): ReactElement;
}

/** Shows the loading, unreadable and no-bottom states of a scan's profile. */
export function SeriesLoader({
  scan,
  isInline = false,
  children,
}: SeriesLoaderProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {data: series, isPending, isError, refetch} = useScanSeries(scan);
  if (series?.profile.some(point => point.depthM !== null)) {
    return children(series);
  }

  const message = t(isError ? 'profile.unreadable' : 'profile.noDepths');
  if (isInline) {
    return isPending ? (
      <LoadingState />
    ) : (
      <View style={styles.inline}>
        <AppText variant="caption" color="secondaryText" align="center">
          {message}
        </AppText>
      </View>
    );
  }
  return (
    <Screen>
      {isPending ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="chart-areaspline"
          title={getScanTitle(formatter, scan)}
          message={message}
          action={
            isError ? {label: t('common.retry'), onPress: refetch} : undefined
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  inline: {flex: 1, justifyContent: 'center', padding: SPACING.md},
});
