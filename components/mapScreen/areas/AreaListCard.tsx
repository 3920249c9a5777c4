import {useNavigation} from '@react-navigation/native';
import {sort} from 'd3-array';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';

import {MAP_AREA_KINDS, type MapArea} from '../../../models/mapArea';
import {Button} from '../../generic/buttons/Button';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {useLayout} from '../../generic/hooks/useLayout';
import {useServices} from '../../generic/hooks/useServices';
import {ListRow} from '../../generic/layout/ListRow';
import {Sheet} from '../../generic/overlays/Sheet';
import {Banner} from '../../generic/states/Banner';
import {
  AREA_ICONS,
  formatAreaSize,
  getAreaName,
} from '../../map/content/areaText';
import {useMapAreas} from '../../queries/useMapAreas';
import {PanelCard} from '../panels/PanelCard';
import {PanelText} from '../panels/PanelText';
import {getExpiryText} from './ExpiryChoice';

interface AreaListCardProps {
  waterId: string;
  waterName: string | undefined;
  onClose(): void;
}

export function AreaListCard({
  waterId,
  waterName,
  onClose,
}: AreaListCardProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {isLandscape} = useLayout();
  const navigation = useNavigation();
  const {areaEditor} = useServices();
  const {data: areas, isError, refetch} = useMapAreas(waterId);
  const [isAdding, setIsAdding] = useState(false);

  const describeArea = (area: MapArea): string =>
    [
      area.name && t(`areas.kinds.${area.kind}`),
      formatAreaSize(formatter, area),
      area.expiresAt && getExpiryText(t, formatter, area.expiresAt),
    ]
      .filter(Boolean)
      .join(' · ');

  return (
    <PanelCard title={t('areas.title')} subtitle={waterName} onClose={onClose}>
      {isError && (
        <Banner
          tone="danger"
          message={t('common.loadFailed')}
          action={{label: t('common.retry'), onPress: refetch}}
        />
      )}
      {areas?.length === 0 && <PanelText>{t('areas.empty')}</PanelText>}
      <Button
        icon="plus"
        label={t('areas.add')}
        onPress={() => setIsAdding(true)}
      />
      {areas && areas.length > 0 && (
        <ScrollView nestedScrollEnabled style={!isLandscape && styles.list}>
          {sort(areas, area => MAP_AREA_KINDS.indexOf(area.kind)).map(area => (
            <ListRow
              key={area.id}
              icon={AREA_ICONS[area.kind]}
              title={getAreaName(t, area)}
              subtitle={describeArea(area)}
              onPress={() => areaEditor.editArea(area)}
            />
          ))}
        </ScrollView>
      )}
      <Sheet
        visible={isAdding}
        title={t('areas.add')}
        onClose={() => setIsAdding(false)}>
        <View>
          {MAP_AREA_KINDS.map(kind => (
            <ListRow
              key={kind}
              icon={AREA_ICONS[kind]}
              title={t(`areas.kinds.${kind}`)}
              subtitle={t(`areas.kindHints.${kind}`)}
              onPress={() => areaEditor.startDraft(waterId, kind)}
            />
          ))}
          <ListRow
            icon="file-import-outline"
            title={t('areas.import')}
            subtitle={t('areas.importHint')}
            onPress={() => {
              setIsAdding(false);
              navigation.navigate('Import');
            }}
          />
        </View>
      </Sheet>
    </PanelCard>
  );
}

// Two and a half rows show that the list scrolls, and leave the map above it in view.
const styles = StyleSheet.create({list: {maxHeight: 168}});
