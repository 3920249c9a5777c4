import {max, sum} from 'd3-array';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {MAX_ROUTE_WAYPOINT_COUNT} from '../../models/route';
import type {LongRouteHandling} from '../../services/transfer/import/commitImport';
import type {PlannedRoute} from '../../services/transfer/import/planImport';
import {ChoiceRow} from '../generic/forms/ChoiceRow';
import {useFormatter} from '../generic/hooks/useFormatter';
import {Section} from '../generic/layout/Section';

interface LongRouteChoiceProps {
  routes: PlannedRoute[];
  value: LongRouteHandling;
  onChange(value: LongRouteHandling): void;
}

/** Null when every route is within the waypoint limit. */
export function LongRouteChoice({
  routes,
  value,
  onChange,
}: LongRouteChoiceProps): ReactElement | null {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const longRoutes = routes.filter(route => route.simplified);
  const toleranceM = max(longRoutes, route => route.simplified?.toleranceM);
  if (toleranceM === undefined) {
    return null;
  }
  return (
    <Section
      title={t('transfer.import.longRoutesTitle', {
        count: longRoutes.length,
        max: MAX_ROUTE_WAYPOINT_COUNT,
      })}>
      <ChoiceRow
        icon="call-split"
        title={t('transfer.import.split')}
        subtitle={t('transfer.import.splitHint', {
          partCount: sum(longRoutes, route => route.parts.length),
        })}
        selected={value === 'split'}
        onPress={() => onChange('split')}
      />
      <ChoiceRow
        icon="vector-polyline"
        title={t('transfer.import.simplify')}
        subtitle={t('transfer.import.simplifyHint', {
          max: MAX_ROUTE_WAYPOINT_COUNT,
          distance: formatter.formatDistance(Math.ceil(toleranceM)),
        })}
        selected={value === 'simplify'}
        onPress={() => onChange('simplify')}
      />
    </Section>
  );
}
