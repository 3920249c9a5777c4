import {range} from 'd3-array';
import {useMemo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {MapShapes} from '../../adapters/map';
import {chooseDepthScale, listLevels} from '../../models/depthMap';
import {getBounds} from '../../models/geometry';
import type {Spot} from '../../models/spot';
import type {ImportOptions} from '../../services/transfer/import/commitImport';
import type {
  ParsedSpot,
  ParsedTrack,
} from '../../services/transfer/import/parsedFile';
import {resolveAreas} from '../../services/transfer/import/planAreas';
import type {ImportPlan} from '../../services/transfer/import/planImport';
import {summarizeTracks} from '../../services/transfer/import/summarizeTracks';
import type {MapColors} from '../../stylesheets/mapColors';
import {useLayout} from '../generic/hooks/useLayout';
import {createDepthScale} from '../map/content/bandScales';
import {createRouteShapes, createTrackShapes} from '../map/content/shapes';
import {useMapColors} from '../map/useMapColors';
import {MapView} from '../map/view/MapView';
import {useMapViewport} from '../map/view/useMapViewport';
import {useActiveAreas} from '../queries/useMapAreas';
import {createNamedMarkers} from './createNamedMarkers';

const INSETS = {top: 8, right: 0, bottom: 8, left: 0};
/** Of all tracks together. */
const MAX_TRACK_POINT_COUNT = 2000;
/** On an online map each line is a native view. */
const MAX_SECTION_COUNT = 1000;
const MAX_PATH_COUNT = 200;

interface ImportMapProps {
  plan: ImportPlan;
  options: ImportOptions;
}

/** What an import would add, on the chosen water's chart. It fills its parent and ignores touches. */
export function ImportMap({
  plan,
  options: {areaKind, water},
}: ImportMapProps): ReactElement {
  const colors = useMapColors();
  const {isTablet} = useLayout();
  const storedAreas = useActiveAreas(
    water.type === 'existing' ? water.waterId : null,
  );
  const areas = useMemo(
    () => [...storedAreas, ...resolveAreas(plan.areas, areaKind)],
    [storedAreas, plan, areaKind],
  );
  const {spots, markers, shapeLayers, contentBounds} = useMemo(() => {
    const track = createTrackLayer(plan.tracks, colors);
    const route = mergeShapes(
      plan.routes
        .slice(0, MAX_PATH_COUNT)
        .map(({parts}) => createRouteShapes(parts.flat(), colors)),
    );
    return {
      spots: plan.spots.map(toSpot),
      markers: createNamedMarkers(
        'launchSite',
        plan.launchSites.slice(0, MAX_PATH_COUNT),
      ),
      shapeLayers: {track, route},
      contentBounds: getBounds([
        ...plan.spots,
        ...plan.launchSites,
        ...plan.areas.flatMap(area => area.corners),
        ...[...track.lines, ...route.lines].flatMap(line => line.points),
      ]),
    };
  }, [plan, colors]);
  const viewport = useMapViewport({
    initialFocus: 'content',
    insets: INSETS,
    contentBounds,
  });
  return (
    <View aria-hidden style={styles.map}>
      <MapView
        viewport={viewport}
        isInteractive={false}
        overlay={null}
        areas={areas}
        spots={spots}
        markers={markers}
        shapeLayers={shapeLayers}
        placeholder={null}
        // On a phone's small preview, the scale bar would cover names.
        footerInsets={isTablet ? undefined : null}
      />
    </View>
  );
}

function toSpot(spot: ParsedSpot, index: number): Spot {
  return {
    ...spot,
    id: String(index),
    waterId: null,
    approachPosition: null,
    createdAt: '',
    updatedAt: '',
  };
}

function createTrackLayer(tracks: ParsedTrack[], colors: MapColors): MapShapes {
  const shownTracks = tracks.slice(0, MAX_PATH_COUNT);
  const {minDepthM, maxDepthM} = summarizeTracks(shownTracks, 'm');
  if (minDepthM === null || maxDepthM === null) {
    return mergeShapes([]);
  }
  const {interval} = chooseDepthScale(maxDepthM - minDepthM, 'm');
  const levels = listLevels(minDepthM, maxDepthM, interval);
  const scale = createDepthScale({levels, interval}, null, colors);
  const maxSectionCount = MAX_SECTION_COUNT / shownTracks.length;
  return mergeShapes(
    shownTracks.map(({soundings, transducerOffsetM}) => {
      const {count, timeMs, lat, lon, depthM} = soundings;
      const stride = Math.ceil(
        (count * shownTracks.length) / MAX_TRACK_POINT_COUNT,
      );
      const points = range(0, count, stride).map(index => ({
        timeMs: timeMs[index],
        lat: lat[index],
        lon: lon[index],
        depthM: depthM[index],
      }));
      return createTrackShapes(
        points,
        {scale, depthOffsetM: transducerOffsetM, maxSectionCount},
        colors,
      );
    }),
  );
}

function mergeShapes(paths: MapShapes[]): MapShapes {
  return {
    polygons: [],
    lines: paths.flatMap(({lines}, index) =>
      lines.map(line => ({...line, id: `${index}/${line.id}`})),
    ),
  };
}

const styles = StyleSheet.create({map: {flex: 1, pointerEvents: 'none'}});
