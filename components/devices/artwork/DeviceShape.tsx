import type {ReactElement} from 'react';
import {Circle, G, Path, Rect} from 'react-native-svg';

import {type ThemeColors, useTheme} from '../../../stylesheets';

export type ShapeName = 'boat' | 'autopilotBoat' | 'sonar' | 'sounder';

interface ShapeProps {
  colors: ThemeColors;
}

function Boat({colors}: ShapeProps): ReactElement {
  return (
    <G>
      <G fill={colors.warning}>
        <Circle cx={-31} cy={-29} r={3} />
        <Circle cx={-24.5} cy={-30.5} r={3} />
        <Circle cx={-18} cy={-29} r={3} />
      </G>
      <Path d="M-38-28h27l-3 8h-21z" fill={colors.text} />
      <Path
        d="M-3-21l3-8h14l4 9"
        stroke={colors.text}
        strokeWidth={2.5}
        strokeLinejoin="round"
        fill="none"
      />
      <Path
        d="M-44-10c1-8 5-12 12-12H8c14 0 27 4 36 12z"
        fill={colors.accent}
      />
      <Path
        d="M-47-11h97C46 1 37 9 22 9h-60c-5 0-8-3-8-7z"
        fill={colors.text}
      />
      <Path
        d="M-38-5h52"
        stroke={colors.surface}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
      <Circle cx={37} cy={-5} r={2.4} fill={colors.surface} />
    </G>
  );
}

function AutopilotBoat({colors}: ShapeProps): ReactElement {
  return (
    <G>
      <Path d="M27-16v-22" stroke={colors.text} strokeWidth={2.5} />
      <Path d="M18-37c0-8 18-8 18 0z" fill={colors.accent} />
      <Boat colors={colors} />
    </G>
  );
}

function Sonar({colors}: ShapeProps): ReactElement {
  return (
    <G>
      <Path
        d="M-18-5C-30-3-40-10-50-24"
        stroke={colors.secondaryText}
        strokeWidth={1}
        fill="none"
      />
      <Circle cy={-5} r={17} fill={colors.text} />
      <Path d="M-17-5a17 17 0 0 1 34 0z" fill={colors.accent} />
      <Rect x={-19} y={-7} width={38} height={4} rx={2} fill={colors.text} />
      <Path
        d="M-9-13a12 12 0 0 1 8-4.5"
        stroke={colors.surface}
        strokeWidth={2}
        strokeLinecap="round"
        fill="none"
      />
    </G>
  );
}

function Sounder({colors}: ShapeProps): ReactElement {
  return (
    <G>
      <Path d="M0-14V6" stroke={colors.text} strokeWidth={3} />
      <Path d="M-11 4h16c5 0 8 3 8 7h-24z" fill={colors.text} />
      <Rect x={-21} y={-40} width={42} height={29} rx={5} fill={colors.text} />
      <Rect
        x={-17}
        y={-36}
        width={34}
        height={21}
        rx={2}
        fill={colors.surface}
      />
      <Path d="M-17-27c7 0 8 7 15 7s10-5 19-4v9h-34z" fill={colors.accent} />
    </G>
  );
}

const SHAPES: Record<ShapeName, (props: ShapeProps) => ReactElement> = {
  boat: Boat,
  autopilotBoat: AutopilotBoat,
  sonar: Sonar,
  sounder: Sounder,
};

/** An SVG group, at most 100 units wide, whose origin is on the waterline. */
export function DeviceShape({name}: {name: ShapeName}): ReactElement {
  const {colors} = useTheme();
  const Shape = SHAPES[name];
  return <Shape colors={colors} />;
}

export function hasSonarBeam(name: ShapeName): boolean {
  return name === 'sonar' || name === 'sounder';
}
