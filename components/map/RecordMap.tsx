import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {getBounds} from '../../models/geometry';
import type {AreaOutline} from '../../models/mapArea';
import type {Position} from '../../models/position';
import {MAX_ROUTE_WAYPOINT_COUNT} from '../../models/route';
import type {Scan} from '../../models/scan';
import type {Spot} from '../../models/spot';
import {useDepthMap} from '../queries/useDepthMap';
import {useActiveAreas} from '../queries/useMapAreas';
import {useRecord} from '../queries/useRecord';
import {NO_SPOTS} from '../queries/useSpots';
import {
  createCursorMarker,
  createPointMarkers,
} from './content/createPointMarkers';
import {getCorners} from './content/getCorners';
import type {MapMarker} from './content/mapMarker';
import {createRouteShapes} from './content/shapes';
import {useDepthOverlay} from './content/useDepthOverlay';
import {useScanTrack} from './content/useScanTrack';
import {useWaterBounds} from './content/useWaterBounds';
import {useMapColors} from './useMapColors';
import {MapPlaceholder} from './view/MapPlaceholder';
import {MapView} from './view/MapView';
import {useMapViewport} from './view/useMapViewport';

const INSETS = {top: 8, right: 0, bottom: 8, left: 0};

interface RecordMapProps {
  /** Whose depth map and areas lie under the record. */
  waterId?: string | null;
  /** When false, the camera fits a single spot instead of the water. */
  isWholeWater?: boolean;
  /** Replaces the water's own areas. */
  areas?: readonly AreaOutline[];
  spots?: readonly Spot[];
  route?: {waypoints: readonly Position[]};
  scan?: Scan;
  cursorPosition?: Position | null;
  /** The camera fits the cursor, for a record that has only a position. */
  isCursorFramed?: boolean;
}

/** A non-interactive map of a scan, a route, one spot or a whole water. It fills its parent and ignores touches. */
export function RecordMap({
  waterId = null,
  isWholeWater = false,
  areas: shownAreas,
  spots = NO_SPOTS,
  route,
  scan,
  cursorPosition,
  isCursorFramed = false,
}: RecordMapProps): ReactElement {
  const {t} = useTranslation();
  const colors = useMapColors();
  const water = useRecord('waters', waterId);
  const depthMap = useDepthMap(waterId);
  const {map, status} = depthMap;
  const waterAreas = useActiveAreas(waterId);
  const areas = shownAreas ?? waterAreas;
  const overlay = useDepthOverlay(depthMap);
  const track = useScanTrack(scan ?? null, overlay);
  const waypoints = route?.waypoints;
  const singleSpot = spots.length === 1 && !isWholeWater ? spots[0] : null;

  const waterBounds = useWaterBounds({water, map, areas, spots});
  const framedPosition = isCursorFramed ? cursorPosition : singleSpot;
  const framedPositions =
    waypoints ?? (framedPosition && !scan ? [framedPosition] : []);
  const viewport = useMapViewport({
    initialFocus: 'content',
    insets: INSETS,
    contentBounds:
      getBounds([...framedPositions, ...getCorners(track?.bounds)]) ??
      (scan ? null : waterBounds),
  });

  const routeShapes = useMemo(
    () => createRouteShapes(waypoints ?? [], colors),
    [waypoints, colors],
  );
  const markers = useMemo((): MapMarker[] => {
    // A longer path, such as a retraced trail, would be covered by its markers.
    const isNumbered =
      waypoints && waypoints.length <= MAX_ROUTE_WAYPOINT_COUNT;
    return createPointMarkers(isNumbered ? waypoints : [], {
      getLabel: number => t('map.markers.waypoint', {number}),
    });
  }, [waypoints, t]);
  const cursorMarker =
    cursorPosition &&
    createCursorMarker(cursorPosition, t('map.markers.point'));

  return (
    <View style={styles.container}>
      <MapView
        viewport={viewport}
        isInteractive={false}
        overlay={track?.backdrop ?? overlay}
        areas={areas}
        spots={spots}
        selectedSpotId={singleSpot?.id}
        markers={markers}
        movingMarker={cursorMarker}
        shapeLayers={{track: track?.shapes, route: routeShapes}}
        placeholder={
          <MapPlaceholder isLoading={scan ? !track : status === 'building'} />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({container: {flex: 1, pointerEvents: 'none'}});
