import type {ReactElement} from 'react';
import Svg, {G, Path} from 'react-native-svg';

import {LEAD_PATH, LINE_PATH, LINE_WIDTH} from './paths';

/** The mark's shapes, in a 48 × 48 box. */
export function LogoShapes({color}: {color: string}): ReactElement {
  return (
    <G>
      <Path
        d={LINE_PATH}
        stroke={color}
        strokeWidth={LINE_WIDTH}
        strokeLinecap="round"
        fill="none"
      />
      <Path d={LEAD_PATH} fill={color} />
    </G>
  );
}

export function Logo({
  size,
  color,
}: {
  size: number;
  color: string;
}): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      <LogoShapes color={color} />
    </Svg>
  );
}
