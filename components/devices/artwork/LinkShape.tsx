import type {ReactElement} from 'react';
import {Circle, G, Path} from 'react-native-svg';

import {useTheme} from '../../../stylesheets';

const DEVICE_LINK_PATH = 'M72 52Q140 4 204 50';
const SERVER_LINK_PATH = 'M72 54Q88 38 106 35';
const CLOUD_PATH =
  'M122 47a12 12 0 0 1-1-24 19 19 0 0 1 36-3 13.5 13.5 0 0 1 1 27z';
const CROSS_PATH = 'M-5-5L5 5M5-5L-5 5';

const MARKS = {
  connected: {color: 'success', path: 'M-6 0l4 4 8-8'},
  failed: {color: 'danger', path: CROSS_PATH},
  serverFailed: {color: 'danger', path: CROSS_PATH},
  locked: {color: 'accent', path: 'M-5-1H5v7H-5zM-3-1v-3a3 3 0 0 1 6 0v3'},
  updating: {color: 'accent', path: 'M0-7V3M-4-1l4 4 4-4M-6 7H6'},
} as const;

export type LinkState = keyof typeof MARKS | 'searching';

/** What the lake scene shows between the phone and the device, or the phone and the update server. */
export function LinkShape({state}: {state: LinkState}): ReactElement {
  const {colors} = useTheme();
  if (state === 'searching') {
    return (
      <G
        stroke={colors.accent}
        strokeWidth={3}
        strokeLinecap="round"
        fill="none">
        <Path d="M76 44q6 10 0 20" />
        <Path d="M88 37q10 17 0 34" opacity={0.7} />
        <Path d="M100 30q14 24 0 48" opacity={0.45} />
        <Path d="M113 24q17 30 0 60" opacity={0.2} />
      </G>
    );
  }
  const mark = MARKS[state];
  const color = colors[mark.color];
  const isServer = state === 'serverFailed';
  return (
    <G strokeLinecap="round" strokeLinejoin="round" fill="none">
      <Path
        d={isServer ? SERVER_LINK_PATH : DEVICE_LINK_PATH}
        stroke={color}
        strokeWidth={2.5}
        strokeDasharray={state === 'connected' ? undefined : '1 7'}
      />
      {isServer ? (
        <Path d={CLOUD_PATH} fill={color} />
      ) : (
        <Circle
          cx={139}
          cy={29}
          r={15}
          fill={color}
          stroke={colors.surface}
          strokeWidth={4}
        />
      )}
      <Path
        d={mark.path}
        transform="translate(139 29)"
        stroke={colors.onAccent}
        strokeWidth={2.4}
      />
    </G>
  );
}
