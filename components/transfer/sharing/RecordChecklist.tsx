import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionList, StyleSheet, View} from 'react-native';

import {isRouteValid, type Route} from '../../../models/route';
import {
  removeSecretWaypoints,
  type SelectableRecords,
  type WaterContents,
} from '../../../services/transfer/sharing/selectRecords';
import {SPACING} from '../../../stylesheets';
import {Button} from '../../generic/buttons/Button';
import {Icon} from '../../generic/display/Icon';
import {joinDetails} from '../../generic/display/joinDetails';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {ListRow} from '../../generic/layout/ListRow';
import {Section} from '../../generic/layout/Section';

const KINDS = ['spots', 'launchSites', 'routes'] as const;

type Item = SelectableRecords[(typeof KINDS)[number]][number];

interface RecordChecklistProps {
  contents: WaterContents;
  selectedIds: ReadonlySet<string>;
  onChange(selectedIds: ReadonlySet<string>): void;
  /** Scrolls with the list. */
  header: ReactElement;
}

function describeOmittedWaypoints(
  t: TFunction,
  route: Route,
  sharedRoute: Route,
): string {
  const count = route.waypoints.length - sharedRoute.waypoints.length;
  if (!isRouteValid(sharedRoute)) {
    return t('sharing.routeNeedsSpots');
  }
  return count > 0 ? t('sharing.routeShortened', {count}) : '';
}

/** The spots, launch sites and routes of a water, each with a checkbox. */
export function RecordChecklist({
  contents,
  selectedIds,
  onChange,
  header,
}: RecordChecklistProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const sections = KINDS.map(kind => ({
    key: kind,
    title: t(`sharing.kinds.${kind}`),
    data: contents[kind],
  })).filter(({data}) => data.length > 0);

  const isSelected = ({id}: Item): boolean => selectedIds.has(id);
  const toggleItems = (items: readonly Item[]): void => {
    const ids = new Set(selectedIds);
    const shouldSelect = !items.every(isSelected);
    items.forEach(({id}) => (shouldSelect ? ids.add(id) : ids.delete(id)));
    onChange(ids);
  };
  const describeItem = (
    item: Item,
  ): {subtitle?: string; disabled?: boolean} => {
    if ('waypoints' in item) {
      const sharedRoute = removeSecretWaypoints(item, contents, selectedIds);
      return {
        subtitle: describeOmittedWaypoints(t, item, sharedRoute),
        disabled: !isRouteValid(sharedRoute),
      };
    }
    if ('notes' in item) {
      const depth = item.depthM !== null && formatter.formatDepth(item.depthM);
      return {subtitle: joinDetails(depth, item.notes)};
    }
    return {};
  };

  return (
    <SectionList<Item, {title: string}>
      sections={sections}
      keyExtractor={item => item.id}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={header}
      contentContainerStyle={styles.list}
      renderSectionHeader={({section: {title, data}}) => {
        const label = t(
          data.every(isSelected) ? 'sharing.selectNone' : 'sharing.selectAll',
        );
        return (
          <View style={styles.sectionHeader}>
            <Section title={title} />
            <Button
              variant="text"
              label={label}
              accessibilityLabel={`${title}: ${label}`}
              onPress={() => toggleItems(data)}
            />
          </View>
        );
      }}
      renderItem={({item}) => {
        const {subtitle, disabled} = describeItem(item);
        const isChecked = isSelected(item) && !disabled;
        return (
          <ListRow
            title={item.name}
            subtitle={subtitle}
            disabled={disabled}
            accessibilityRole="checkbox"
            checked={isChecked}
            leading={
              <Icon
                name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
                color={isChecked ? 'accent' : 'secondaryText'}
              />
            }
            trailing={null}
            onPress={() => toggleItems([item])}
          />
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  list: {paddingVertical: SPACING.lg},
  sectionHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: SPACING.sm,
  },
});
