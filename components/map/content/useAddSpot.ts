import type {Position} from '../../../models/position';
import {useServices} from '../../generic/hooks/useServices';
import type {DepthMapView} from '../../queries/useDepthMap';
import {useSaveSpot} from '../../saveSpot/useSaveSpot';

/** The returned function opens the Save spot sheet for a position, with the depth that the map has there. */
export function useAddSpot({
  getDepth,
}: DepthMapView): (position: Position) => void {
  const {adapters} = useServices();
  const saveSpot = useSaveSpot();
  return position => {
    adapters.haptics.trigger('selection');
    saveSpot({
      position,
      depthM: getDepth(position)?.depthM ?? null,
      source: 'map',
    });
  };
}
