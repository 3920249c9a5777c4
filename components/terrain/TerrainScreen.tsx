import {useLayoutEffect, useState, type ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {logEvent} from '../../models/log';
import type {Size} from '../../models/mapCamera';
import {createThemedStyles} from '../../stylesheets';
import {Screen} from '../generic/layout/Screen';
import {EmptyState} from '../generic/states/EmptyState';
import {LoadingState} from '../generic/states/LoadingState';
import type {RootScreenProps} from '../navigation';
import {useDepthMap} from '../queries/useDepthMap';
import {useRecord} from '../queries/useRecord';
import {TerrainExplorer} from './TerrainExplorer';
import {useTerrain} from './useTerrain';

function TerrainFailure({onRetry}: {onRetry(): void}): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        title={t('terrain.failed.title')}
        message={t('terrain.failed.message')}
        action={{label: t('common.retry'), onPress: onRetry}}
      />
    </Screen>
  );
}

export function TerrainScreen({
  navigation,
  route,
}: RootScreenProps<'Terrain'>): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {waterId} = route.params;
  const title = useRecord('waters', waterId)?.name ?? t('terrain.title');
  useLayoutEffect(() => navigation.setOptions({title}), [navigation, title]);
  const depthMap = useDepthMap(waterId);
  const {data: terrain, isError, refetch} = useTerrain(waterId, depthMap);
  const [size, setSize] = useState<Size | null>(null);

  if (depthMap.status === 'failed') {
    return <TerrainFailure onRetry={depthMap.retry} />;
  }
  if (depthMap.status === 'ready' && depthMap.map === null) {
    return (
      <Screen>
        <EmptyState
          icon="terrain"
          title={t('terrain.empty.title')}
          message={t('terrain.empty.message')}
          action={{
            label: t('settings.import'),
            onPress: () => navigation.navigate('Import'),
          }}
        />
      </Screen>
    );
  }
  if (isError) {
    return <TerrainFailure onRetry={refetch} />;
  }
  return (
    <View
      testID="terrain"
      style={styles.screen}
      onLayout={({
        nativeEvent: {
          layout: {width, height},
        },
      }) => {
        // A covered screen can report no area, which no camera fits.
        if (width > 0 && height > 0) {
          setSize({width, height});
        }
      }}>
      {terrain && size ? (
        <ErrorBoundary
          onError={error => logEvent('Drawing the 3D view failed', error)}
          fallbackRender={({resetErrorBoundary}) => (
            <TerrainFailure onRetry={resetErrorBoundary} />
          )}>
          <TerrainExplorer
            // The camera is in metres from the origin.
            key={`${terrain.map.origin.lat},${terrain.map.origin.lon}`}
            waterId={waterId}
            terrain={terrain}
            depthMap={depthMap}
            size={size}
          />
        </ErrorBoundary>
      ) : (
        <LoadingState
          message={
            depthMap.status === 'building'
              ? t('map.notices.building', {
                  percent: Math.round(100 * depthMap.progress),
                })
              : t('terrain.loading')
          }
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
}));
