import {Skia, type SkCanvas, type SkPicture} from '@shopify/react-native-skia';

import {drawBottomProfile} from './drawBottomProfile';
import {drawFish} from './drawFish';
import {drawGaps} from './drawGaps';
import {DrawingScope} from './DrawingScope';
import {drawMarkers} from './drawMarkers';
import {EchoPainter} from './EchoPainter';
import {MAX_SCROLL_LAG_COLUMNS, type EchogramScene} from './scene';

/** The receiver disposes of both pictures. */
export interface EchogramLayers {
  /** The pings, gaps and fish, which the view moves sideways between two recordings. */
  scrolling: SkPicture;
  /** The A-scope and the markers, drawn over them. */
  fixed: SkPicture;
}

/** Records a scene as pictures. The work depends on the width of the view, not on the length of the history. */
export class EchogramRenderer {
  private readonly echoPainter = new EchoPainter();

  record(scene: EchogramScene): EchogramLayers {
    const {hasEcho} = scene.layout;
    return {
      scrolling: recordPicture(scene, (canvas, scope) => {
        if (hasEcho) {
          canvas.drawPaint(
            scope.createPaint({color: scene.palette.background}),
          );
          this.echoPainter.drawColumns(canvas, scene, scope);
        } else {
          drawBottomProfile(canvas, scene, scope);
        }
        drawGaps(canvas, scene, scope);
        drawFish(canvas, scene, scope);
      }),
      fixed: recordPicture(scene, (canvas, scope) => {
        if (hasEcho) {
          this.echoPainter.drawScope(canvas, scene, scope);
        }
        drawMarkers(canvas, scene, scope);
      }),
    };
  }

  dispose(): void {
    this.echoPainter.dispose();
  }
}

function recordPicture(
  {layout}: EchogramScene,
  draw: (canvas: SkCanvas, scope: DrawingScope) => void,
): SkPicture {
  const scope = new DrawingScope();
  const margin = MAX_SCROLL_LAG_COLUMNS * layout.columnWidth;
  try {
    const recorder = scope.add(Skia.PictureRecorder());
    draw(
      recorder.beginRecording({
        x: -margin,
        y: 0,
        width: layout.width + margin,
        height: layout.height,
      }),
      scope,
    );
    return recorder.finishRecordingAsPicture();
  } finally {
    scope.dispose();
  }
}
