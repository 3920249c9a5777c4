import {
  drawAsImage,
  Group,
  ImageFormat,
  Rect,
  rect,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';
import {useMemo, type ReactElement} from 'react';
import {makeMutable} from 'react-native-reanimated';

import type {TileDrawing} from '../../map/offline/DepthDrawing';
import {TileGroup} from '../../map/offline/DepthTiles';
import {GridLines} from '../../map/offline/GridLines';
import {PinImage} from '../../map/offline/PinImage';
import {ShapeLayer} from '../../map/offline/ShapeLayer';
import {CAPTION_STYLE, MAX_LABEL_WIDTH_DP} from '../../map/view/labelMetrics';
import {
  HEADER_HEIGHT_DP,
  PICTURE_COLORS,
  PICTURE_WIDTH_DP,
  type PictureScene,
} from './createPictureScene';
import {PictureHeader} from './PictureHeader';
import {PictureLegend} from './PictureLegend';
import {PictureScale} from './PictureScale';
import {FontContext, PictureText} from './PictureText';

const PIXELS_PER_DP = 3;
const JPEG_QUALITY = 95;
const DEPTH_FONT_SIZE = 9;

export interface Picture {
  scene: PictureScene;
  /** Of the scene's depth layer. */
  tiles: TileDrawing[];
  fonts: SkTypefaceFontProvider;
}

function PictureChart({scene, tiles}: Omit<Picture, 'fonts'>): ReactElement {
  const camera = useMemo(() => makeMutable(scene.camera), [scene.camera]);
  const layer = scene.legend?.layer;
  return (
    <>
      <GridLines
        camera={camera}
        spacingM={scene.scaleBar.distanceM}
        colors={PICTURE_COLORS}
      />
      <ShapeLayer camera={camera} shapes={scene.chart} />
      {layer && <TileGroup camera={camera} layer={layer} tiles={tiles} />}
      <ShapeLayer camera={camera} shapes={scene.areas} />
      <ShapeLayer camera={camera} shapes={scene.routes} />
      {scene.depthLabels.map((label, index) => (
        <PictureText
          key={index}
          {...label}
          fontSize={DEPTH_FONT_SIZE}
          hasHalo
        />
      ))}
      {scene.pins.map(pin => (
        <PinImage key={pin.id} camera={camera} pin={pin} />
      ))}
      {scene.captions.map((label, index) => (
        <PictureText
          key={index}
          {...label}
          fontSize={CAPTION_STYLE.fontSize}
          maxWidthDp={MAX_LABEL_WIDTH_DP}
          hasHalo
        />
      ))}
    </>
  );
}

/** The picture as Skia elements, for the preview and for the file. `scale` converts from its dp. */
export function MapPicture({
  scene,
  tiles,
  fonts,
  scale,
}: Picture & {scale: number}): ReactElement {
  const {width, height} = scene.mapSize;
  const toMapCentre = [
    {translateX: width / 2},
    {translateY: HEADER_HEIGHT_DP + height / 2},
  ];
  return (
    <FontContext value={fonts}>
      <Group transform={[{scale}]}>
        <Rect
          width={width}
          height={scene.heightDp}
          color={PICTURE_COLORS.outline}
        />
        <Group
          transform={toMapCentre}
          clip={rect(-width / 2, -height / 2, width, height)}>
          <PictureChart scene={scene} tiles={tiles} />
        </Group>
        <PictureHeader title={scene.title} subtitle={scene.subtitle} />
        <Group transform={[{translateY: HEADER_HEIGHT_DP + height}]}>
          <PictureScale scene={scene} />
          {scene.legend && <PictureLegend {...scene.legend} />}
        </Group>
      </Group>
    </FontContext>
  );
}

/** Draws `picture` offscreen and returns a JPEG, which has no metadata. */
export async function encodePicture(picture: Picture): Promise<Uint8Array> {
  const size = {
    width: PICTURE_WIDTH_DP * PIXELS_PER_DP,
    height: picture.scene.heightDp * PIXELS_PER_DP,
  };
  const image = await drawAsImage(
    <MapPicture {...picture} scale={PIXELS_PER_DP} />,
    size,
  );
  if (!image) {
    throw new Error(`Skia could not draw ${size.width} × ${size.height} px`);
  }
  const bytes = image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
  image.dispose();
  return bytes;
}
