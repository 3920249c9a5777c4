import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ConnectionState} from '../../services/connection/types';
import type {IconName} from '../generic/display/Icon';
import {Pill, type Tone} from '../generic/display/Pill';

const APPEARANCES: Record<ConnectionState, {tone: Tone; icon: IconName}> = {
  connected: {tone: 'success', icon: 'check-circle'},
  connecting: {tone: 'accent', icon: 'sync'},
  lost: {tone: 'warning', icon: 'sync-alert'},
  disconnected: {tone: 'secondaryText', icon: 'link-variant-off'},
};

export function ConnectionPill({
  state,
}: {
  state: ConnectionState;
}): ReactElement {
  const {t} = useTranslation();
  return <Pill label={t(`devices.states.${state}`)} {...APPEARANCES[state]} />;
}
