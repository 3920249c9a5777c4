import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import type {LaunchSite} from '../../../models/launchSite';
import type {Position} from '../../../models/position';
import {Button} from '../../generic/buttons/Button';
import {ButtonRow} from '../../generic/buttons/ButtonRow';
import {useSaveChange} from '../../generic/hooks/useSaveChange';
import {useServices} from '../../generic/hooks/useServices';
import {NameSheet} from '../../generic/overlays/NameSheet';
import type {MapViewport} from '../../map/view/MapViewport';
import {useLocatePhone} from '../overview/useLocatePhone';
import {PanelCard} from '../panels/PanelCard';
import {PanelText} from '../panels/PanelText';

interface LaunchSitePlacementCardProps {
  /** Null for a new one. */
  site: LaunchSite | null;
  viewport: MapViewport;
  onClose(): void;
}

/** Puts a launch site at the crosshair. */
export function LaunchSitePlacementCard({
  site,
  viewport,
  onClose,
}: LaunchSitePlacementCardProps): ReactElement {
  const {t} = useTranslation();
  const {launchSites, records} = useServices();
  const saveChange = useSaveChange();
  const {locatePhone, isLocating} = useLocatePhone(viewport);
  const [newPosition, setNewPosition] = useState<Position | null>(null);

  // This card's height moves the crosshair, and the viewport only keeps its position in view.
  const insets = useStore(viewport.store, state => state.insets);
  useEffect(() => {
    const {focus} = viewport.store.getState();
    if (focus.type === 'position') {
      viewport.centreOn(focus.position);
    }
  }, [insets, viewport]);

  const confirmPosition = (): void => {
    const position = viewport.getCentre();
    if (site && position) {
      const {lat, lon} = position;
      saveChange(() =>
        records.launchSites.update(site.id, {lat, lon}).then(onClose),
      );
    } else {
      setNewPosition(position);
    }
  };

  return (
    <PanelCard title={site?.name ?? t('rods.swims.create')} onClose={onClose}>
      <PanelText>{t('rods.swims.placeHint')}</PanelText>
      <ButtonRow>
        <Button
          variant="secondary"
          icon="crosshairs-gps"
          label={t('rods.swims.locate')}
          loading={isLocating}
          onPress={locatePhone}
        />
        <Button label={t('rods.swims.place')} onPress={confirmPosition} />
      </ButtonRow>
      {newPosition && (
        <NameSheet
          title={t('rods.swims.create')}
          initialName=""
          onSave={async name => {
            await launchSites.select(
              await launchSites.create(name, newPosition),
            );
            onClose();
          }}
          onClose={() => setNewPosition(null)}
        />
      )}
    </PanelCard>
  );
}
