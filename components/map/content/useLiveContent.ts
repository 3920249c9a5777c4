import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';

import type {MapShapes} from '../../../adapters/map';
import {isOnMission} from '../../../models/missionState';
import type {Position} from '../../../models/position';
import {getFreshPosition} from '../../../services/connection/selectors';
import type {Connections} from '../../../services/connection/types';
import {useServices} from '../../generic/hooks/useServices';
import {useMapColors} from '../useMapColors';
import type {MapMarker} from './mapMarker';
import {createRouteShapes, createTrailShapes} from './shapes';
import {useBaitMarkers} from './useBaitMarkers';

export interface BoatContent {
  marker: MapMarker;
  isStale: boolean;
  trail: MapShapes;
}

export interface LiveContent {
  boat: BoatContent | null;
  homePosition: Position | null;
  baitMarkers: MapMarker[];
  /** The path of the running mission. */
  missionShapes: MapShapes;
}

interface BoatPose extends Position {
  headingDeg: number | null;
  isStale: boolean;
}

/** Without a boat, a sonar that has its own GPS takes its place. */
function selectPose({boat, sonar}: Connections): BoatPose | null {
  const connection = boat ?? sonar;
  return connection?.lastPosition
    ? {
        ...connection.lastPosition,
        headingDeg: connection.status?.headingDeg ?? null,
        isStale: getFreshPosition(connection) === null,
      }
    : null;
}

export function useLiveContent(): LiveContent {
  const {t} = useTranslation();
  const colors = useMapColors();
  const {autopilot, connections, home} = useServices();
  const connectionPose = useStore(connections.store, useShallow(selectPose));
  const {homePosition, trail} = useStore(home.store);
  const [waypoints, missionDeviceId] = useStore(
    autopilot.store,
    useShallow(({states}) => {
      const state = states.findLast(isOnMission);
      return [state?.mission.waypoints, state?.deviceId] as const;
    }),
  );
  // After a disconnect or a restart, only its trail knows where a boat on a mission was.
  const trailEnd = missionDeviceId
    ? home.getHome(missionDeviceId)?.trail.at(-1)
    : undefined;

  const boat = useMemo((): BoatContent | null => {
    const pose =
      connectionPose ??
      (trailEnd && {...trailEnd, headingDeg: null, isStale: true});
    if (!pose) {
      return null;
    }
    const {lat, lon, headingDeg, isStale} = pose;
    const liveKind = headingDeg === null ? 'boatWithoutHeading' : 'boat';
    const staleKind =
      headingDeg === null ? 'staleBoatWithoutHeading' : 'staleBoat';
    const label = t(isStale ? 'map.markers.staleBoat' : 'map.markers.boat');
    return {
      marker: {
        id: 'boat',
        kind: isStale ? staleKind : liveKind,
        position: {lat, lon},
        rotationDeg: headingDeg ?? 0,
        accessibilityLabel: label,
        caption: isStale ? t('map.markers.staleBoatCaption') : undefined,
      },
      isStale,
      trail: createTrailShapes(trail, colors),
    };
  }, [connectionPose, trailEnd, trail, colors, t]);
  const missionShapes = useMemo(
    () => createRouteShapes(waypoints ?? [], colors),
    [waypoints, colors],
  );
  const baitMarkers = useBaitMarkers();
  return {boat, homePosition, baitMarkers, missionShapes};
}
