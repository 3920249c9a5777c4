import {memo, type ReactElement, useMemo, useState} from 'react';
import {type LayoutRectangle, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import {clamp} from '../../../../models/math';
import {
  interpolateDepthM,
  type ProfileAxis,
  type DepthSample,
} from '../../../../models/profile';
import {createThemedStyles, useTheme} from '../../../../stylesheets';
import {ChartAxes} from './ChartAxes';
import {ChartLine, FIRST_LINE_STYLE, SECOND_LINE_STYLE} from './ChartLine';
import {type ChartScale, getDataRange, toChartX, toChartY} from './chartScale';

const MARGIN = {left: 36, top: 14, right: 12, bottom: 22};
const DOT_SIZE = 14;
const LINE_STYLES = [FIRST_LINE_STYLE, SECOND_LINE_STYLE];

interface ProfileChartProps {
  /** One or two. Keep the array's identity between renders. */
  profiles: DepthSample[][];
  axis: ProfileAxis;
  accessibilityLabel: string;
  cursorX?: number;
  /** Called with the axis value under the finger. */
  onCursorMove?(x: number): void;
  /** SVG elements over the profiles. Keep the function's identity between renders. */
  renderDetails?(scale: ChartScale): ReactElement;
}

type PlotProps = Pick<
  ProfileChartProps,
  'profiles' | 'axis' | 'renderDetails'
> & {
  scale: ChartScale;
};

/** Apart from the cursor, so that moving the cursor does not draw the paths again. */
const Plot = memo(function Plot({
  profiles,
  axis,
  scale,
  renderDetails,
}: PlotProps) {
  return (
    <Svg
      width={MARGIN.left + scale.width + MARGIN.right}
      height={MARGIN.top + scale.height + MARGIN.bottom}>
      <ChartAxes scale={scale} axis={axis} />
      {profiles.map((samples, index) => (
        <ChartLine
          key={index}
          samples={samples}
          lineStyle={LINE_STYLES[index]}
          scale={scale}
        />
      ))}
      {renderDetails?.(scale)}
    </Svg>
  );
});

function Cursor({
  profiles,
  scale,
  x,
}: Omit<PlotProps, 'axis'> & {x: number}): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const left = toChartX(scale, clamp(x, 0, scale.endX));
  return (
    <>
      <View
        style={[styles.cursor, {left, top: scale.top, height: scale.height}]}
      />
      {profiles.map((samples, index) => {
        const depthM = interpolateDepthM(samples, x);
        const backgroundColor = colors[LINE_STYLES[index].color];
        return (
          depthM !== null && (
            <View
              key={index}
              style={[
                styles.dot,
                {left, top: toChartY(scale, depthM), backgroundColor},
              ]}
            />
          )
        );
      })}
    </>
  );
}

/** Depth downwards against `axis`. It fills its parent. */
export function ProfileChart({
  profiles,
  axis,
  accessibilityLabel,
  cursorX,
  onCursorMove,
  renderDetails,
}: ProfileChartProps): ReactElement {
  const styles = useStyles();
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const scale = useMemo(
    (): ChartScale | null =>
      layout && {
        left: MARGIN.left,
        top: MARGIN.top,
        width: Math.max(1, layout.width - MARGIN.left - MARGIN.right),
        height: Math.max(1, layout.height - MARGIN.top - MARGIN.bottom),
        ...getDataRange(profiles),
      },
    [layout, profiles],
  );

  const moveCursor = ({x}: {x: number}): void => {
    if (scale) {
      onCursorMove?.(scale.endX * clamp((x - scale.left) / scale.width, 0, 1));
    }
  };
  const pan = Gesture.Pan()
    .runOnJS(true)
    .withTestId('profileCursor')
    .enabled(onCursorMove !== undefined)
    .minDistance(0)
    .onBegin(moveCursor)
    .onUpdate(moveCursor);

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        accessibilityRole="image"
        accessibilityLabel={accessibilityLabel}
        onLayout={event => setLayout(event.nativeEvent.layout)}
        style={styles.chart}>
        {scale && (
          <View style={styles.content}>
            <Plot {...{profiles, axis, scale, renderDetails}} />
            {cursorX !== undefined && (
              <Cursor profiles={profiles} scale={scale} x={cursorX} />
            )}
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  chart: {flex: 1},
  content: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
  cursor: {
    position: 'absolute',
    width: 1.5,
    marginLeft: -0.75,
    backgroundColor: colors.text,
  },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginLeft: -DOT_SIZE / 2,
    marginTop: -DOT_SIZE / 2,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.background,
  },
}));
