import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../generic/EmptyState';
import {useOpenTab} from '../../generic/useOpenTab';
import type {RecordKind} from '../../navigation';
import {RECORD_KINDS} from '../recordKinds';

interface RecordListEmptyProps {
  kind: RecordKind;
  isFiltered: boolean;
  onClearFilter(): void;
  onCreateWater(): void;
}

export function RecordListEmpty({
  kind,
  isFiltered,
  onClearFilter,
  onCreateWater,
}: RecordListEmptyProps): ReactElement {
  const {t} = useTranslation();
  const openTab = useOpenTab();
  if (isFiltered) {
    return (
      <EmptyState
        icon="magnify"
        message={t('records.noMatches')}
        action={{label: t('records.showAll'), onPress: onClearFilter}}
      />
    );
  }
  const openMap = {
    label: t('records.openMap'),
    onPress: () => openTab('MapTab'),
  };
  const actions = {
    spots: openMap,
    scans: {label: t('records.openLive'), onPress: () => openTab('LiveTab')},
    routes: openMap,
    waters: {label: t('records.waters.create'), onPress: onCreateWater},
  };
  return (
    <EmptyState
      icon={RECORD_KINDS[kind].icon}
      message={t(`records.empty.${kind}`)}
      action={actions[kind]}
    />
  );
}
