import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {LaunchSite} from '../../../models/launchSite';
import {Button} from '../../generic/buttons/Button';
import {ButtonRow} from '../../generic/buttons/ButtonRow';
import {RoundButton} from '../../generic/buttons/RoundButton';
import {useSaveChange} from '../../generic/hooks/useSaveChange';
import {useServices} from '../../generic/hooks/useServices';
import {NameSheet} from '../../generic/overlays/NameSheet';
import {useConfirm} from '../../generic/overlays/useConfirm';
import {useLaunchSite} from '../../queries/useLaunchSite';
import {PanelCard} from '../panels/PanelCard';
import {PanelText} from '../panels/PanelText';

interface LaunchSiteCardProps {
  site: LaunchSite;
  onMove(): void;
  onClose(): void;
}

export function LaunchSiteCard({
  site,
  onMove,
  onClose,
}: LaunchSiteCardProps): ReactElement {
  const {t} = useTranslation();
  const {launchSites, records} = useServices();
  const confirm = useConfirm();
  const saveChange = useSaveChange();
  const isSelected = useLaunchSite()?.id === site.id;
  const [isRenaming, setIsRenaming] = useState(false);

  const deleteSite = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('rods.swims.deleteTitle', {name: site.name}),
      message: t('catches.keptAfterDelete'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) {
      saveChange(() => records.launchSites.remove(site.id).then(onClose));
    }
  };

  return (
    <PanelCard
      title={site.name}
      subtitle={t(isSelected ? 'rods.swims.selected' : 'rods.swims.swim')}
      actions={
        <>
          <RoundButton
            icon="pencil-outline"
            variant="plain"
            color="accent"
            accessibilityLabel={t('rods.swims.rename')}
            onPress={() => setIsRenaming(true)}
          />
          <RoundButton
            icon="trash-can-outline"
            variant="plain"
            color="danger"
            accessibilityLabel={t('rods.swims.delete')}
            onPress={deleteSite}
          />
        </>
      }
      onClose={onClose}>
      {isSelected && <PanelText>{t('rods.swims.hint')}</PanelText>}
      <ButtonRow>
        <Button
          variant="secondary"
          icon="cursor-move"
          label={t('rods.swims.move')}
          onPress={onMove}
        />
        {!isSelected && (
          <Button
            label={t('rods.swims.select')}
            onPress={() => launchSites.select(site).then(onClose)}
          />
        )}
      </ButtonRow>
      {isRenaming && (
        <NameSheet
          title={t('rods.swims.rename')}
          initialName={site.name}
          onSave={name => records.launchSites.update(site.id, {name})}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </PanelCard>
  );
}
