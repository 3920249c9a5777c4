import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {getBoatControls} from '../../../models/boatControls';
import {isRouteValid, type Route} from '../../../models/route';
import {HopperField} from '../../autopilot/HopperField';
import {Button} from '../../generic/buttons/Button';
import {useServices} from '../../generic/hooks/useServices';
import {NameSheet} from '../../generic/overlays/NameSheet';
import {useRecordQuery} from '../../queries/useRecordQuery';
import {useAutopilotBoat} from '../overview/useAutopilotBoat';
import {
  DraftPoints,
  SelectedPointActions,
  UndoButton,
  type DraftProps,
} from './DraftPoints';
import {PanelCard} from './PanelCard';
import {SavedRoutesSheet} from './SavedRoutesSheet';
import {useRouteSummary} from './useRouteSummary';

/** Older routes are opened from Records. */
const MAX_LISTED_ROUTE_COUNT = 50;

interface RouteEditorProps extends DraftProps {
  /** The saved route being edited; null for a new one. */
  route: Route | null;
  waterId: string | null;
  /** Called with the route that was saved, or chosen from the saved ones. */
  onShowRoute(route: Route): void;
  onClose(): void;
}

export function RouteEditor({
  route,
  waterId,
  onShowRoute,
  onClose,
  ...draftProps
}: RouteEditorProps): ReactElement {
  const {t} = useTranslation();
  const {currentWater, records} = useServices();
  const summarizeRoute = useRouteSummary();
  const [sheet, setSheet] = useState<'name' | 'savedRoutes' | null>(null);
  const {data: savedRoutes = []} = useRecordQuery(
    'routes',
    ['map', waterId],
    ({routes}) => routes.list({waterId, limit: MAX_LISTED_ROUTE_COUNT}),
  );
  const {points: waypoints, selectedIndex} = draftProps.draft;
  const {hopperCount} = getBoatControls(useAutopilotBoat()?.device);
  const isValid = isRouteValid({waypoints});
  const closeSheet = (): void => setSheet(null);

  const saveRoute = async (name: string): Promise<void> => {
    // A route that was deleted while it was being edited is saved anew.
    const updated =
      route && (await records.routes.update(route.id, {name, waypoints}));
    onShowRoute(
      updated ??
        (await records.routes.create({
          name,
          waypoints,
          waterId: await currentWater.findWaterId(waypoints[0]),
        })),
    );
  };
  const renderActions = (): ReactElement => {
    if (selectedIndex !== null) {
      return (
        <>
          <HopperField
            hopperCount={hopperCount}
            hopperIndexes={waypoints[selectedIndex].hopperIndexes}
            onChange={hopperIndexes =>
              draftProps.onEdit({
                type: 'setHoppers',
                index: selectedIndex,
                hopperIndexes,
              })
            }
          />
          <SelectedPointActions {...draftProps} index={selectedIndex} />
        </>
      );
    }
    return waypoints.length === 0 && savedRoutes.length > 0 ? (
      <Button
        variant="secondary"
        label={t('map.route.saved')}
        onPress={() => setSheet('savedRoutes')}
      />
    ) : (
      <Button
        label={t('map.route.save')}
        disabled={!isValid}
        onPress={() => setSheet('name')}
      />
    );
  };
  const summary = [
    summarizeRoute(waypoints),
    ...(hopperCount > 0 && selectedIndex === null
      ? [t('map.route.baitHint')]
      : []),
  ].join('\n');
  const hint = t(
    waypoints.length === 0 ? 'map.route.hint' : 'map.route.needsMore',
  );

  return (
    <PanelCard
      title={route?.name ?? t('map.route.newTitle')}
      subtitle={isValid ? summary : hint}
      actions={<UndoButton {...draftProps} />}
      onClose={onClose}>
      <DraftPoints {...draftProps} pointName="waypoint" />
      {renderActions()}
      {sheet === 'name' && (
        <NameSheet
          title={t('map.route.save')}
          initialName={
            route?.name ??
            t('map.route.defaultName', {number: savedRoutes.length + 1})
          }
          onSave={saveRoute}
          onClose={closeSheet}
        />
      )}
      {sheet === 'savedRoutes' && (
        <SavedRoutesSheet
          routes={savedRoutes}
          onSelect={onShowRoute}
          onClose={closeSheet}
        />
      )}
    </PanelCard>
  );
}
