import type {TFunction} from 'i18next';

import type {MapPin, MapShapes} from '../../../adapters/map';
import type {DepthLayer} from '../../../models/depthLayer';
import type {DepthMap} from '../../../models/depthMap';
import {getBounds, type Point} from '../../../models/geometry';
import {
  fitCamera,
  toScreenOffset,
  type MapCamera,
  type Size,
} from '../../../models/mapCamera';
import {getScaleDistanceM} from '../../../models/mapScale';
import {clamp} from '../../../models/math';
import type {Bounds} from '../../../models/position';
import {
  selectRecords,
  type WaterContents,
} from '../../../services/transfer/sharing/selectRecords';
import {MAP_COLORS} from '../../../stylesheets/mapColors';
import type {Formatter} from '../../../translation/formatter';
import {createAreaLayers, type AreaLayers} from '../../map/content/areaShapes';
import {formatLevel} from '../../map/content/formatLevel';
import {getCorners} from '../../map/content/getCorners';
import {getMarkerBox, toPin} from '../../map/content/mapMarker';
import {createRouteShapes} from '../../map/content/shapes';
import {layOutLabels, toViewportBox} from '../../map/view/layOutLabels';
import {listTicks} from '../../map/view/MapLegend';
import {createNamedMarkers} from '../createNamedMarkers';

/** A picture has the same colours in every theme. */
export const PICTURE_COLORS = MAP_COLORS.light;
export const PICTURE_WIDTH_DP = 540;
export const HEADER_HEIGHT_DP = 84;
export const MARGIN_DP = 24;
const LEGEND_HEIGHT_DP = 76;
const MIN_MAP_HEIGHT_DP = 360;
const MAX_MAP_HEIGHT_DP = 720;
/** The bottom has room for the scale bar and the north mark. */
const MAP_INSETS = {top: 32, right: MARGIN_DP, bottom: 56, left: MARGIN_DP};

interface PictureLabel extends Point {
  text: string;
}

interface PictureContent {
  contents: WaterContents;
  selectedIds: ReadonlySet<string>;
  depth: {map: DepthMap; layer: DepthLayer} | null;
}

/** Everything that a picture shows. Points are in dp from the map's centre. */
export interface PictureScene extends AreaLayers {
  title: string;
  subtitle: string | null;
  heightDp: number;
  mapSize: Size;
  camera: MapCamera;
  routes: MapShapes;
  pins: MapPin[];
  captions: PictureLabel[];
  depthLabels: PictureLabel[];
  scaleBar: {distanceM: number; text: string};
  northText: string;
  legend: {
    layer: DepthLayer;
    title: string;
    /** Null unless a part of the map is interpolated. */
    estimatedText: string | null;
    ticks: {fraction: number; text: string}[];
  } | null;
}

/** The map is as high as the water needs, within limits. */
function frameMap(bounds: Bounds): Pick<PictureScene, 'camera' | 'mapSize'> {
  const width = PICTURE_WIDTH_DP;
  const tall = fitCamera(
    bounds,
    {width, height: MAX_MAP_HEIGHT_DP},
    MAP_INSETS,
  );
  const [bottom, top] = getCorners(bounds).map(
    corner => toScreenOffset(tall, corner).y,
  );
  const height = clamp(
    Math.ceil(bottom - top + MAP_INSETS.top + MAP_INSETS.bottom),
    MIN_MAP_HEIGHT_DP,
    MAX_MAP_HEIGHT_DP,
  );
  const mapSize = {width, height};
  return {mapSize, camera: fitCamera(bounds, mapSize, MAP_INSETS)};
}

function createLegend(
  layer: DepthLayer,
  t: TFunction,
  formatter: Formatter,
): PictureScene['legend'] {
  return {
    layer,
    title: t('sharing.picture.legend', {unit: formatter.depthUnit}),
    estimatedText: layer.tiles.some(tile => tile.interpolatedAreas.length > 0)
      ? t('map.legend.estimated')
      : null,
    ticks: listTicks(layer.scale).map(({levelM, fraction}) => ({
      fraction,
      text: formatLevel(levelM, formatter),
    })),
  };
}

/** Null when there is nothing to draw. */
export function createPictureScene(
  {contents, selectedIds, depth}: PictureContent,
  t: TFunction,
  formatter: Formatter,
): PictureScene | null {
  const {name, areas} = contents;
  const {spots, launchSites, routes} = selectRecords(contents, selectedIds);
  const markers = [
    ...createNamedMarkers('launchSite', launchSites),
    ...createNamedMarkers('spot', spots),
  ];
  const routeLines = routes.map(route => route.waypoints);
  const bounds = getBounds([
    ...getCorners(depth?.map.bounds),
    ...areas.flatMap(area => area.corners),
    ...markers.map(marker => marker.position),
    ...routeLines.flat(),
  ]);
  if (!bounds) {
    return null;
  }

  const {camera, mapSize} = frameMap(bounds);
  const contours = depth && {
    layer: depth.layer,
    formatLevel: (level: number) => formatLevel(level, formatter),
  };
  const labels = layOutLabels(
    {markers, numericLabels: [], routeLines, contours},
    {camera, size: mapSize, freeArea: {x: 0, y: 0, ...mapSize}},
  );
  const distanceM = getScaleDistanceM(camera, formatter.units.distanceUnit);
  return {
    ...createAreaLayers(areas, PICTURE_COLORS, false),
    title: name,
    subtitle:
      depth &&
      t('sharing.picture.summary', {
        area: formatter.formatArea(depth.map.areaM2),
        depth: formatter.formatDepth(depth.map.deepestPoint.depthM),
      }),
    heightDp:
      HEADER_HEIGHT_DP + mapSize.height + (depth ? LEGEND_HEIGHT_DP : 0),
    mapSize,
    camera,
    routes: {
      polygons: [],
      lines: routeLines.flatMap(
        line => createRouteShapes(line, PICTURE_COLORS).lines,
      ),
    },
    pins: markers.map(marker => toPin(marker, PICTURE_COLORS)),
    captions: markers.flatMap(marker => {
      const box = labels.captions.get(marker.id);
      const text = marker.accessibilityLabel;
      return box
        ? {...toViewportBox(box, getMarkerBox(marker, camera)), text}
        : [];
    }),
    depthLabels: labels.numericLabels.map(({box, text}) => ({...box, text})),
    scaleBar: {distanceM, text: formatter.formatDistance(distanceM)},
    northText: t('map.controls.north'),
    legend: depth && createLegend(depth.layer, t, formatter),
  };
}
