import type {ReactElement} from 'react';

import type {MapBoat, MapRenderer} from '../../../adapters/map';
import {createMapContent, NO_SHAPES} from '../../../adapters/mapContent';
import type {DepthLayer} from '../../../models/depthLayer';
import {DepthDrawing} from './DepthDrawing';
import {OfflineMapView, type OfflineMapViewProps} from './OfflineMapView';
import {ShapeDrawing} from './ShapeDrawing';

/** The grid: a complete map that needs no network. Setting a layer to empty frees its Skia objects. */
export class OfflineMapRenderer implements MapRenderer<
  DepthLayer,
  OfflineMapViewProps
> {
  private readonly content = createMapContent();
  private readonly drawings = {
    content: this.content.store,
    depth: new DepthDrawing(),
    shapes: {
      track: new ShapeDrawing(),
      rangeRings: new ShapeDrawing(),
      route: new ShapeDrawing(),
      trail: new ShapeDrawing(),
    },
  };

  readonly addPin = this.content.setters.addPin;
  readonly removePin = this.content.setters.removePin;
  /** The grid looks the same in every layer. */
  readonly setLayer = this.content.setters.setLayer;
  readonly setTrack = this.drawings.shapes.track.update;
  readonly setRangeRings = this.drawings.shapes.rangeRings.update;
  readonly setRoute = this.drawings.shapes.route.update;

  readonly setBoat = (boat: MapBoat | null): void => {
    this.drawings.shapes.trail.update(boat?.trail ?? NO_SHAPES);
    this.content.setters.setBoat(boat);
  };

  readonly setDepthMap = (layer: DepthLayer | null): void => {
    void this.drawings.depth.update(layer);
  };

  readonly MapView = (props: OfflineMapViewProps): ReactElement => (
    <OfflineMapView {...props} drawings={this.drawings} />
  );
}
