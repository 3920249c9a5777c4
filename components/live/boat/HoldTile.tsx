import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useHold} from '../../generic/buttons/useHold';
import {useToast} from '../../generic/overlays/useToast';
import {ControlTile, type ControlTileProps} from './ControlTile';

interface HoldTileProps extends Omit<ControlTileProps, 'onPress'> {
  /** Shown after a press that was too short. */
  hint: string;
  onHold(): void;
}

/** A tile for an action that a stray tap must not trigger. It fills up while held. */
export function HoldTile({
  hint,
  onHold,
  ...tileProps
}: HoldTileProps): ReactElement {
  const {t} = useTranslation();
  const showToast = useToast();
  const hold = useHold({onHold, onShortPress: () => showToast(hint)});
  return (
    <ControlTile
      caption={t('live.boat.hold')}
      accessibilityHint={hint}
      renderBackground={isPressed => isPressed && hold.progress}
      {...hold.touchableProps}
      {...tileProps}
    />
  );
}
