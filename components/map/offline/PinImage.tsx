import {
  FilterMode,
  Group,
  Image,
  MipmapMode,
  type Transforms3d,
} from '@shopify/react-native-skia';
import {memo, type ReactElement} from 'react';
import {useDerivedValue, type SharedValue} from 'react-native-reanimated';

import type {MapPin} from '../../../adapters/map';
import {RADIANS_PER_DEGREE} from '../../../models/geometry';
import {
  getNorthAngle,
  toScreenOffset,
  type MapCamera,
} from '../../../models/mapCamera';
import {getIconImage} from '../content/markerIcons';

const SAMPLING = {filter: FilterMode.Linear, mipmap: MipmapMode.None};

export const PinImage = memo(function PinImage({
  camera,
  pin: {position, icon, rotationDeg},
}: {
  camera: SharedValue<MapCamera>;
  pin: MapPin;
}): ReactElement {
  const {lat, lon} = position;
  const transform = useDerivedValue<Transforms3d>(() => {
    const {x, y} = toScreenOffset(camera.get(), {lat, lon});
    const rotate =
      rotationDeg === null
        ? 0
        : getNorthAngle(camera.get()) + rotationDeg * RADIANS_PER_DEGREE;
    return [{translateX: x}, {translateY: y}, {rotate}];
  });
  return (
    <Group transform={transform}>
      <Image
        image={getIconImage(icon)}
        x={-icon.anchor.x * icon.sizeDp}
        y={-icon.anchor.y * icon.sizeDp}
        width={icon.sizeDp}
        height={icon.sizeDp}
        sampling={SAMPLING}
      />
    </Group>
  );
});
