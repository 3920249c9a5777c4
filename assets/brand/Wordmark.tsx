import type {ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';

import {LogoShapes} from './Logo';
import {LETTERS_PATH, LETTERS_STROKE_WIDTH, WORDMARK_WIDTH} from './paths';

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
      width={(height * WORDMARK_WIDTH) / HEIGHT}
      height={height}
      viewBox={`0 0 ${WORDMARK_WIDTH} ${HEIGHT}`}>
      <LogoShapes color={color} />
      <Path
        d={LETTERS_PATH}
        stroke={color}
        strokeWidth={LETTERS_STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
    </Svg>
  );
}
