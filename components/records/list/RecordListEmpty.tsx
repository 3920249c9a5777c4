import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useLayout} from '../../generic/hooks/useLayout';
import {useOpenTab} from '../../generic/hooks/useOpenTab';
import {EmptyState} from '../../generic/states/EmptyState';
import type {ListedKind} from '../../navigation';
import {ImportButton} from '../../transfer/ImportButton';
import {LIST_DEFINITIONS} from '../listDefinitions';

interface RecordListEmptyProps {
  kind: ListedKind;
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
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const {isTall} = useLayout();
  if (isFiltered) {
    return (
      <EmptyState
        icon={isTall ? 'magnify' : undefined}
        message={t('records.noMatches')}
        action={{label: t('records.showAll'), onPress: onClearFilter}}
      />
    );
  }
  const {icon, emptyAction} = LIST_DEFINITIONS[kind];
  const actions = {
    openMap: {label: t('records.openMap'), onPress: () => openTab('MapTab')},
    openLive: {label: t('records.openLive'), onPress: () => openTab('LiveTab')},
    createWater: {label: t('records.waters.create'), onPress: onCreateWater},
    addCatch: {
      label: t('catches.add'),
      onPress: () => navigation.navigate('CatchAdd'),
    },
  };
  return (
    <EmptyState
      icon={isTall ? icon : undefined}
      message={t(`records.empty.${kind}`)}
      action={actions[emptyAction]}>
      {kind !== 'catches' && <ImportButton />}
    </EmptyState>
  );
}
