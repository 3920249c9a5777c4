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
import {createNorthingConverter} from './chartSpace';
import {createPath, disposeLater, type SkiaResource} from './skiaResources';

interface TilePaths {
  bounds: SkRect;
  /** The bands, and then the interpolated area that covers them. */
  bands: SkPath[];
  minorContours: SkPath;
  majorContours: SkPath;
}

export interface TileDrawing {
  key: string;
  paths: TilePaths;
  bandsPicture: SkPicture;
  /** The colours that `bandsPicture` was recorded with. */
  colorKey: string;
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
    bands: [
      ...tile.bands.map(band => band.polygons),
      tile.interpolatedAreas,
    ].map(polygons => createPath(polygons.flat(), convertY)),
    minorContours: createPath(listLines(false), convertY),
    majorContours: createPath([...listLines(true), ...tile.outlines], convertY),
  };
}

function recordBands({bands, bounds}: TilePaths, colors: string[]): SkPicture {
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording(bounds);
  const paint = Skia.Paint();
  // Antialiasing would show the tile borders; the contours smooth the band edges instead.
  paint.setAntiAlias(false);
  bands.forEach((band, index) => {
    paint.setColor(Skia.Color(colors[index]));
    canvas.drawPath(band, paint);
  });
  const picture = recorder.finishRecordingAsPicture();
  paint.dispose();
  recorder.dispose();
  return picture;
}

function listResources({paths, bandsPicture}: TileDrawing): SkiaResource[] {
  const {bands, minorContours, majorContours} = paths;
  return [...bands, minorContours, majorContours, bandsPicture];
}

/** The Skia objects of a depth layer. It converts only the tiles whose geometry or colours changed. */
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
    for (const tile of layer.tiles) {
      await task.checkpoint();
      if (task !== this.latestTask) {
        return;
      }
      drawings.set(tile, this.drawTile(tile, layer));
    }
    this.publish(layer, drawings);
  }

  private drawTile(tile: MapTile, layer: DepthLayer): TileDrawing {
    const colors = [
      ...tile.bands.map(({level}) => getBandColor(layer.scale, level)),
      layer.interpolatedColor,
    ];
    const colorKey = colors.join();
    const previous = this.drawings.get(tile);
    if (previous?.colorKey === colorKey) {
      return previous;
    }
    if (previous) {
      this.replacedResources.push(previous.bandsPicture);
    }
    const paths = previous?.paths ?? createTilePaths(tile, layer);
    const bandsPicture = recordBands(paths, colors);
    const drawing = {key: tile.key, paths, bandsPicture, colorKey};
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
