import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {getBounds} from '../../../models/geometry';
import type {LaunchSite} from '../../../models/launchSite';
import {
  canSetPoint,
  reducePointDraft,
  type PointDraftAction,
} from '../../../models/pointDraft';
import type {Position} from '../../../models/position';
import type {Spot} from '../../../models/spot';
import {useConfirm} from '../../generic/overlays/useConfirm';
import {useToast} from '../../generic/overlays/useToast';
import type {MapViewport} from '../../map/view/MapViewport';
import {useStableCallback} from '../../map/view/useStableCallback';
import {createRulerStore} from '../ruler/rulerStore';
import {getDraft, type MapPanel} from './mapPanel';
import {useBackButton} from './useBackButton';

export interface MapPanelControls {
  panel: MapPanel | null;
  setPanel(panel: MapPanel | null): void;
  /** Asks before it discards marked points; false if the user keeps them. */
  replacePanel(panel: MapPanel | null): Promise<boolean>;
  /** The layer options cover `panel` and leave its draft intact. */
  isLayersOpen: boolean;
  setIsLayersOpen(isOpen: boolean): void;
  editDraft(action: PointDraftAction): void;
  selectPosition(position: Position): void;
  /** The button equivalent of a tap. */
  selectCentre(): void;
  selectSpot(spot: Spot): void;
  selectHome(homePosition: Position): void;
  selectLaunchSite(site: LaunchSite): void;
  /** Without `end`, the angler draws the line out from `start`. */
  openRuler(start: Position, end?: Position): void;
  /** Opens the crosshair on `position`, to move `site` or to create one. */
  placeLaunchSite(site: LaunchSite | null, position: Position | null): void;
}

export function useMapPanel(viewport: MapViewport): MapPanelControls {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const [panel, setPanel] = useState<MapPanel | null>(null);
  const [isLayersOpen, setIsLayersOpen] = useState(false);
  const draft = getDraft(panel);
  const editor = (panel?.type === 'trip' && panel.editor) || null;

  useEffect(
    () => viewport.setLayout('draftBounds', getBounds(draft?.points ?? [])),
    [viewport, draft],
  );

  const replacePanel = async (nextPanel: MapPanel | null): Promise<boolean> => {
    const {history = [], points = []} = draft ?? editor?.draft ?? {};
    const isEdited = history.length > 0 && points.length > 0;
    const canReplace =
      !isEdited ||
      (await confirm({
        title: t('common.discardTitle'),
        message: t('map.draft.discardMessage'),
        confirmLabel: t('common.discard'),
        destructive: true,
      }));
    if (canReplace) {
      setIsLayersOpen(false);
      setPanel(nextPanel);
    }
    return canReplace;
  };

  const editDraft = useCallback((action: PointDraftAction) => {
    setPanel(current =>
      current && 'draft' in current
        ? {...current, draft: reducePointDraft(current.draft, action)}
        : current,
    );
  }, []);

  /** While a tool is open, any selection marks a point instead of opening `card`. */
  const handleSelection = (
    {lat, lon}: Position,
    card: MapPanel,
    spotId: string | null = null,
  ): void => {
    setIsLayersOpen(false);
    if (editor) {
      return;
    }
    if (panel?.type === 'moveSpot') {
      viewport.setFocus({type: 'position', position: {lat, lon}});
      setPanel({...panel, position: {lat, lon}});
    } else if (panel?.type === 'launchSitePlacement') {
      viewport.centreOn({lat, lon});
    } else if (panel?.type === 'ruler') {
      panel.ruler.setState({end: {lat, lon}});
      viewport.revealPositions([panel.ruler.getState().start, {lat, lon}]);
    } else if (draft === null) {
      viewport.setFocus({type: 'position', position: {lat, lon}});
      setPanel(card);
    } else if (canSetPoint(draft)) {
      viewport.releaseFocus();
      editDraft({
        type: 'setPoint',
        point: {lat, lon, spotId, hopperIndexes: []},
      });
    } else {
      showToast(t('map.draft.full', {max: draft.maxPointCount}));
    }
  };

  const selectPosition = useStableCallback((position: Position) =>
    handleSelection(position, {type: 'point', position}),
  );

  useBackButton(isLayersOpen || panel !== null, () => {
    if (isLayersOpen) {
      setIsLayersOpen(false);
    } else if (editor) {
      setPanel(editor);
    } else {
      replacePanel(null);
    }
  });

  return {
    panel,
    setPanel,
    replacePanel,
    isLayersOpen,
    setIsLayersOpen,
    editDraft,
    selectPosition,
    selectCentre: () => {
      const centre = viewport.getCentre();
      if (centre) {
        selectPosition(centre);
      }
    },
    selectSpot: useStableCallback((spot: Spot) =>
      handleSelection(spot, {type: 'spot', spotId: spot.id}, spot.id),
    ),
    selectLaunchSite: useStableCallback((site: LaunchSite) =>
      handleSelection(site, {type: 'launchSite', launchSiteId: site.id}),
    ),
    openRuler: (start, end) => {
      setPanel({type: 'ruler', ruler: createRulerStore(start, end ?? start)});
      if (end) {
        viewport.fitPositions([start, end]);
      }
    },
    placeLaunchSite: (site, position) => {
      setPanel({type: 'launchSitePlacement', site});
      if (position) {
        viewport.centreOn(position);
      }
    },
    selectHome: homePosition => handleSelection(homePosition, {type: 'home'}),
  };
}
