import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import type {DepthMap} from '../../../models/depthMap';
import type {WaterContents} from '../../../services/transfer/sharing/selectRecords';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {createDepthLayer} from '../../map/content/useDepthOverlay';
import {DepthDrawing} from '../../map/offline/DepthDrawing';
import {createPictureScene, PICTURE_COLORS} from './createPictureScene';
import type {Picture} from './MapPicture';
import {usePictureFonts} from './PictureText';

/** Null until it is ready, and while there is nothing to draw. `map` is undefined while it is built. */
export function usePicture(
  contents: WaterContents,
  map: DepthMap | null | undefined,
  selectedIds: ReadonlySet<string>,
): Picture | null {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const fonts = usePictureFonts();
  const depth = useMemo(
    () => map && {map, layer: createDepthLayer(map, PICTURE_COLORS)},
    [map],
  );
  const layer = depth?.layer ?? null;
  const [drawing] = useState(() => new DepthDrawing());
  useEffect(() => void drawing.update(layer), [drawing, layer]);
  useEffect(() => () => void drawing.update(null), [drawing]);
  const {tiles, layer: drawnLayer} = useStore(drawing.store);

  const scene = useMemo(
    () =>
      depth === undefined
        ? null
        : createPictureScene({contents, selectedIds, depth}, t, formatter),
    [contents, depth, selectedIds, t, formatter],
  );
  return useMemo(
    () =>
      scene && fonts && drawnLayer === layer ? {scene, tiles, fonts} : null,
    [scene, fonts, drawnLayer, layer, tiles],
  );
}
