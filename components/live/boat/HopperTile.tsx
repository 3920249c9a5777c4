import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {getFreshStatus} from '../../../services/connection/selectors';
import {getHopperName} from '../../autopilot/hopperText';
import {useBoat} from '../../autopilot/useBoat';
import {useBoatCommand} from '../../autopilot/useBoatCommand';
import {useServices} from '../../generic/hooks/useServices';
import {useToast} from '../../generic/overlays/useToast';
import {HoldTile} from './HoldTile';

interface HopperTileProps {
  index: number;
  hopperCount: number;
  disabled: boolean;
}

export function HopperTile({
  index,
  hopperCount,
  disabled,
}: HopperTileProps): ReactElement {
  const {t} = useTranslation();
  const {adapters, boatControls} = useServices();
  const showToast = useToast();
  const runCommand = useBoatCommand();
  const isOpen = useBoat(boat => getFreshStatus(boat)?.hopperOpen[index]);
  const isReleasing = useStore(boatControls.store, state =>
    state.releasingHopperIndexes.includes(index),
  );

  const releaseBait = async (): Promise<void> => {
    adapters.haptics.trigger('selection');
    const result = await boatControls.releaseHopper(index);
    adapters.haptics.trigger(result === 'released' ? 'success' : 'warning');
    showToast(t(`live.hopper.${result}`));
  };

  const name = getHopperName(index, hopperCount);
  const number = index + 1;
  return (
    <HoldTile
      icon={isReleasing ? 'timer-sand' : 'scatter-plot'}
      label={
        isOpen
          ? t('live.hopper.open')
          : t(`autopilot.hoppers.${name}`, {number})
      }
      accessibilityLabel={t(`live.hopper.${name}`, {number})}
      hint={t('live.hopper.hint')}
      fillColor={isOpen ? 'accent' : null}
      disabled={disabled}
      onHold={() => runCommand(releaseBait)}
    />
  );
}
