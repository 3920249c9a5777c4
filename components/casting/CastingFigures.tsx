import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {measureCast} from '../../models/casting';
import type {Position} from '../../models/position';
import {type Stat, StatRow} from '../generic/display/StatRow';
import {useFormatter} from '../generic/hooks/useFormatter';
import {type CastingOrigin, useCastingOrigin} from './useCastingOrigin';

/** Distance, wraps and bearing; dashes without an origin. */
export function useCastingStats(
  origin: CastingOrigin | null,
  target: Position,
): Stat[] {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const cast = origin && measureCast(origin.position, target);
  return [
    {
      label: t(`casting.from.${origin?.kind ?? 'phone'}`),
      value: formatter.formatDistance(cast && cast.distanceM),
    },
    {
      label: t('casting.wraps'),
      value: formatter.formatWrapCount(cast && cast.lineLengthM),
    },
    {
      label: t('casting.bearing'),
      value: formatter.formatBearing(cast && cast.bearingDeg),
    },
  ];
}

interface CastingFiguresProps {
  target: Position;
  /** Shown first, in the same row. */
  leadingStats?: Stat[];
}

export function CastingFigures({
  target,
  leadingStats = [],
}: CastingFiguresProps): ReactElement {
  const stats = useCastingStats(useCastingOrigin(), target);
  return <StatRow stats={[...leadingStats, ...stats]} />;
}
