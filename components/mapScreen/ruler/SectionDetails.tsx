import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {G, Path, Rect, Text} from 'react-native-svg';

import {
  groupSamples,
  listSectionGaps,
  type SectionGap,
  type SectionSample,
} from '../../../models/crossSection';
import {getBandColor} from '../../../models/depthLayer';
import {useTheme} from '../../../stylesheets';
import {FONT_FAMILY} from '../../../stylesheets/fontFamily';
import {createHardnessScale} from '../../map/content/bandScales';
import {useMapColors} from '../../map/useMapColors';
import {
  type ChartScale,
  toChartX,
} from '../../records/scans/profile/chartScale';
import {createWeedPath} from '../../records/scans/profile/chartPaths';

const HARDNESS_STRIP_HEIGHT = 7;
const LABEL_FONT_SIZE = 11;
const LABEL_HEIGHT = 14;
const LABEL_CHARACTER_WIDTH = 6;

const GAP_TEXT_KEYS = {
  unsurveyed: 'ruler.unsurveyed',
  estimated: 'map.legend.estimated',
  noEchoes: 'map.weed.noEchoes',
} as const;

interface SectionDetailsProps {
  samples: SectionSample[];
  isWeedMapped: boolean;
  scale: ChartScale;
}

function toSpan(
  scale: ChartScale,
  {fromM, toM}: Pick<SectionGap, 'fromM' | 'toM'>,
): {x: number; width: number} {
  const x = toChartX(scale, fromM);
  return {x, width: toChartX(scale, toM) - x};
}

/** A bar above the surface, named where the name fits. */
function GapMark({
  gap,
  scale,
}: {
  gap: SectionGap;
  scale: ChartScale;
}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {x, width} = toSpan(scale, gap);
  const text = t(GAP_TEXT_KEYS[gap.kind]);
  const textLength = text.length * LABEL_CHARACTER_WIDTH;
  const textProps = {
    textAnchor: 'middle',
    fill: colors.text,
    fontSize: LABEL_FONT_SIZE,
    fontFamily: FONT_FAMILY,
  } as const;
  const isTextVertical =
    gap.kind === 'unsurveyed' && width >= LABEL_HEIGHT && width < textLength;
  return (
    <G>
      {gap.kind === 'unsurveyed' && (
        <Rect
          x={x}
          y={scale.top}
          width={width}
          height={scale.height}
          fill={colors.secondaryText}
          fillOpacity={0.12}
        />
      )}
      <Rect
        x={x + 0.5}
        y={scale.top - LABEL_HEIGHT}
        width={Math.max(1, width - 1)}
        height={LABEL_HEIGHT}
        rx={3}
        fill={colors.separator}
      />
      {width >= textLength && (
        <Text
          x={x + width / 2}
          y={scale.top - (LABEL_HEIGHT - LABEL_FONT_SIZE)}
          {...textProps}>
          {text}
        </Text>
      )}
      {isTextVertical && (
        <Text
          transform={`translate(${x + width / 2 + LABEL_FONT_SIZE / 3} ${scale.top + scale.height / 2}) rotate(-90)`}
          {...textProps}>
          {text}
        </Text>
      )}
    </G>
  );
}

/** What a cross-section adds to a profile: weed, a hardness strip in the map's colours, and what is unknown. */
export function SectionDetails({
  samples,
  isWeedMapped,
  scale,
}: SectionDetailsProps): ReactElement {
  const colors = useMapColors();
  const hardnessScale = useMemo(() => createHardnessScale(colors), [colors]);
  const hardnessRanges = groupSamples(samples, ({hardness}) =>
    hardness === null ? null : getBandColor(hardnessScale, hardness),
  );
  return (
    <G>
      <Path d={createWeedPath(samples, scale)} fill={colors.weedRamp[1]} />
      {hardnessRanges.map((range, index) => (
        <Rect
          key={index}
          {...toSpan(scale, range)}
          y={scale.top + scale.height - HARDNESS_STRIP_HEIGHT}
          height={HARDNESS_STRIP_HEIGHT}
          fill={range.kind}
        />
      ))}
      {listSectionGaps(samples, isWeedMapped).map((gap, index) => (
        <GapMark key={index} gap={gap} scale={scale} />
      ))}
    </G>
  );
}
