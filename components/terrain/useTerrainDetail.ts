import {useEffect, useState} from 'react';
import {useErrorBoundary} from 'react-error-boundary';
import {makeMutable, type SharedValue} from 'react-native-reanimated';

import {ignoreCancellation} from '../../models/cancellation';
import {Task} from '../../services/common/Task';
import {pickLabelAnchors} from '../../services/terrain/annotations';
import type {Terrain} from '../../services/terrain/buildTerrain';
import type {TerrainView} from '../../services/terrain/terrainCamera';
import {buildMesh, type TerrainMesh} from '../../services/terrain/terrainMesh';
import {useFormatter} from '../generic/hooks/useFormatter';
import {formatLevel} from '../map/content/formatLevel';
import {useStableCallback} from '../map/view/useStableCallback';
import type {DepthLabel} from './drawing/recordFrame';

export interface TerrainDetail {
  mesh: TerrainMesh;
  labels: DepthLabel[];
}

/**
 * The mesh and the labels that suit `settledView`; null until the first are built.
 * Later ones cause no render, because the next gesture may have begun.
 */
export function useTerrainDetail(
  terrain: Terrain,
  settledView: TerrainView,
): SharedValue<TerrainDetail> | null {
  const formatter = useFormatter();
  const {showBoundary} = useErrorBoundary();
  const [sharedDetail, setSharedDetail] =
    useState<SharedValue<TerrainDetail> | null>(null);
  const publishDetail = useStableCallback((detail: TerrainDetail) =>
    sharedDetail
      ? sharedDetail.set(detail)
      : setSharedDetail(makeMutable(detail)),
  );
  useEffect(() => {
    const task = new Task();
    const buildDetail = async (): Promise<void> => {
      const anchors = await pickLabelAnchors(terrain.map, settledView, task);
      publishDetail({
        mesh: await buildMesh(terrain, settledView, task),
        labels: anchors.map(anchor => ({
          ...anchor,
          text: formatLevel(anchor.depthM, formatter),
        })),
      });
    };
    buildDetail().catch(ignoreCancellation).catch(showBoundary);
    return () => task.cancel();
  }, [terrain, settledView, formatter, publishDetail, showBoundary]);
  return sharedDetail;
}
