import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {useServices} from '../generic/hooks/useServices';

/** For screens that start a trip or recording without a preview. Null without a restriction, and while the dock shows its alert. */
export function useRestrictionNote(): string | null {
  const {t} = useTranslation();
  const {alerts, background} = useServices();
  const restriction = useStore(background.store, state => state.restriction);
  const isInDock = useStore(
    alerts.store,
    state => state.alerts.at(0)?.kind === 'backgroundRestricted',
  );
  return restriction && !isInDock ? t('background.restrictionNote') : null;
}
