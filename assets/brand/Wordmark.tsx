import type {ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';

import {LogoShapes} from './Logo';
import {LETTERS_PATH} from './paths';

const WIDTH = 224;
const HEIGHT = 48;

export function Wordmark({
  height,
  color,
}: {
  height: number;
  color: string;
}): ReactElement {
  return (
    <Svg
      width={(height * WIDTH) / HEIGHT}
      height={height}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      <LogoShapes color={color} />
      <Path
        d={LETTERS_PATH}
        stroke={color}
        strokeWidth={4.6}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
    </Svg>
  );
}
