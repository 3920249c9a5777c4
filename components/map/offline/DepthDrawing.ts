import {
  Skia,
  type SkPath,
  type SkPicture,
  type SkRect,
} from '@shopify/react-native-skia';
import {createStore} from 'zustand/vanilla';

import {getBandColor, type DepthLayer} from '../../../models/depthLayer';
import type {MapTile} from '../../../models/depthMap';
import {Task} from '../../../services/common/Task';
import {shadeRelief} from '../../../services/depthMap/shadeRelief';
import {createNorthingConverter} from './chartSpace';
import {createReliefPalette, drawRelief, type TileRelief} from './drawRelief';
import {createPath, disposeLater, type SkiaResource} from './skiaResources';

interface TilePaths {
  bounds: SkRect;
  bands: SkPath[];
  interpolatedArea: SkPath;
  minorContours: SkPath;
  majorContours: SkPath;
}

export interface TileDrawing {
  key: string;
  paths: TilePaths;
  bandsPicture: SkPicture;
  // What `bandsPicture` was recorded with.
  colorKey: string;
  shades: Int8Array | undefined;
}

interface DepthDrawingState {
  layer: DepthLayer | null;
  tiles: TileDrawing[];
}

function createTilePaths(tile: MapTile, {origin}: DepthLayer): TilePaths {
  const convertY = createNorthingConverter(origin);
  const listLines = (isMajor: boolean): MapTile['outlines'] =>
    tile.contours.flatMap(contour =>
      contour.isMajor === isMajor ? contour.lines : [],
    );
  const {minX, maxX, minY, maxY} = tile.rectangle;
  const y = convertY(maxY);
  return {
    bounds: {x: minX, y, width: maxX - minX, height: convertY(minY) - y},
    bands: tile.bands.map(band => createPath(band.polygons.flat(), convertY)),
    interpolatedArea: createPath(tile.interpolatedAreas.flat(), convertY),
    minorContours: createPath(listLines(false), convertY),
    majorContours: createPath([...listLines(true), ...tile.outlines], convertY),
  };
}

function recordBands(
  {bands, bounds}: TilePaths,
  colors: string[],
  relief: TileRelief | undefined,
): SkPicture {
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording(bounds);
  const paint = Skia.Paint();
  // Antialiasing would show the tile borders; the contours smooth the band edges instead.
  paint.setAntiAlias(false);
  bands.forEach((band, index) => {
    paint.setColor(Skia.Color(colors[index]));
    canvas.drawPath(band, paint);
  });
  if (relief) {
    // The first band covers all that is painted.
    drawRelief(canvas, bands[0], bounds, relief);
  }
  const picture = recorder.finishRecordingAsPicture();
  paint.dispose();
  recorder.dispose();
  return picture;
}

function listResources({paths, bandsPicture}: TileDrawing): SkiaResource[] {
  const {bands, interpolatedArea, minorContours, majorContours} = paths;
  return [
    ...bands,
    interpolatedArea,
    minorContours,
    majorContours,
    bandsPicture,
  ];
}

/** The Skia objects of a depth layer. It converts only the tiles whose geometry, colours or relief changed. */
export class DepthDrawing {
  readonly store = createStore<DepthDrawingState>(() => ({
    layer: null,
    tiles: [],
  }));

  private drawings = new Map<MapTile, TileDrawing>();
  /** Replaced in `drawings`, but on screen until the next publication. */
  private replacedResources: SkiaResource[] = [];
  private latestTask: Task | null = null;

  /** Works in time slices, because the joystick shares the thread. A later call supersedes it. */
  async update(layer: DepthLayer | null): Promise<void> {
    const task = new Task();
    this.latestTask = task;
    if (layer === null) {
      this.publish(null, new Map());
      return;
    }
    const drawings = new Map<MapTile, TileDrawing>();
    const tilesByKey = new Map(layer.tiles.map(tile => [tile.key, tile]));
    const palette =
      layer.reliefColors && createReliefPalette(layer.reliefColors);
    for (const tile of layer.tiles) {
      await task.checkpoint();
      if (task !== this.latestTask) {
        return;
      }
      const relief = palette && {
        palette,
        shades: shadeRelief(tile, tilesByKey),
      };
      drawings.set(tile, this.drawTile(tile, layer, relief));
    }
    this.publish(layer, drawings);
  }

  private drawTile(
    tile: MapTile,
    layer: DepthLayer,
    relief: TileRelief | undefined,
  ): TileDrawing {
    const colors = [
      ...tile.bands.map(({level}) => getBandColor(layer.scale, level)),
      layer.interpolatedColor,
    ];
    const colorKey = JSON.stringify([colors, layer.reliefColors]);
    const shades = relief?.shades;
    const previous = this.drawings.get(tile);
    if (previous?.colorKey === colorKey && previous.shades === shades) {
      return previous;
    }
    if (previous) {
      this.replacedResources.push(previous.bandsPicture);
    }
    const paths = previous?.paths ?? createTilePaths(tile, layer);
    const bandsPicture = recordBands(paths, colors, relief);
    const drawing = {key: tile.key, paths, bandsPicture, colorKey, shades};
    this.drawings.set(tile, drawing);
    return drawing;
  }

  private publish(
    layer: DepthLayer | null,
    drawings: Map<MapTile, TileDrawing>,
  ): void {
    const unusedResources = [...this.drawings]
      .filter(([tile]) => !drawings.has(tile))
      .flatMap(([, drawing]) => listResources(drawing));
    disposeLater([...this.replacedResources, ...unusedResources]);
    this.replacedResources = [];
    this.drawings = drawings;
    this.store.setState({layer, tiles: [...drawings.values()]});
  }
}
