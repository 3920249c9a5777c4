import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useOpenTab} from '../../generic/hooks/useOpenTab';
import {ListRow} from '../../generic/layout/ListRow';
import {Section} from '../../generic/layout/Section';

/** Links to the features that need no boat or sonar. */
export function DevicelessSection(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  return (
    <Section title={t('deviceless.title')}>
      <ListRow
        icon="tray-arrow-down"
        title={t('deviceless.import')}
        subtitle={t('deviceless.importHint')}
        onPress={() => navigation.navigate('Import')}
      />
      <ListRow
        icon="map-marker-radius-outline"
        title={t('deviceless.spots')}
        subtitle={t('deviceless.spotsHint')}
        onPress={() => openTab('MapTab')}
      />
      <ListRow
        icon="fish"
        title={t('deviceless.catch')}
        subtitle={t('deviceless.catchHint')}
        onPress={() => navigation.navigate('CatchAdd')}
      />
    </Section>
  );
}
