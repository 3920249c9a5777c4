import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {getHardnessName} from '../../../models/hardness';
import type {Position} from '../../../models/position';
import {AppText} from '../../generic/display/AppText';
import {joinDetails} from '../../generic/display/joinDetails';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {useWeedText} from '../../map/content/useWeedText';
import type {DepthMapView} from '../../queries/useDepthMap';

interface CursorReadingProps {
  position: Position;
  depthMap: DepthMapView;
}

export function CursorReading({
  position,
  depthMap,
}: CursorReadingProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const weedText = useWeedText(depthMap, position);
  const mapDepth = depthMap.getGridDepth(position);
  if (mapDepth === null) {
    return (
      <AppText variant="label" color="secondaryText" align="center">
        {t('map.card.notSurveyed')}
      </AppText>
    );
  }
  const depth = formatter.formatDepth(mapDepth.depthM);
  const hardness = depthMap.getHardness(position);
  return (
    <>
      <AppText variant="reading" numberOfLines={1} adjustsFontSizeToFit>
        {mapDepth.isMeasured ? depth : t('ruler.estimatedDepth', {depth})}
      </AppText>
      <AppText variant="caption" color="secondaryText" align="center">
        {joinDetails(
          hardness !== null &&
            t(`map.card.hardness.${getHardnessName(hardness)}`),
          weedText,
        )}
      </AppText>
    </>
  );
}
