import type {ReactElement, ReactNode} from 'react';
import {FlatList, type FlatListProps, StyleSheet} from 'react-native';
import {useStore} from 'zustand';

import {SPACING} from '../../../stylesheets';
import {useLayout} from '../../generic/hooks/useLayout';
import {useServices} from '../../generic/hooks/useServices';
import {Screen} from '../../generic/layout/Screen';
import type {ListedRecord} from '../listDefinitions';
import {WaterMapPane} from './WaterMapPane';

interface RecordListLayoutProps extends FlatListProps<ListedRecord> {
  controls: ReactElement;
  footer: ReactNode;
  /** The water that the list is filtered by; the map otherwise shows the current one. */
  waterId?: string | null;
}

/** The controls are above the list, or beside it on a short screen. A tablet in landscape adds the map. */
export function RecordListLayout({
  controls,
  footer,
  waterId,
  ...listProps
}: RecordListLayoutProps): ReactElement {
  const {isShort, isLandscape} = useLayout();
  const mapWaterId = useStore(
    useServices().currentWater.store,
    state => waterId ?? state.waterId,
  );
  const list = (
    <FlatList
      keyExtractor={record => record.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, isShort && styles.sideContent]}
      ListHeaderComponent={isShort ? null : controls}
      ListHeaderComponentStyle={styles.controls}
      {...listProps}
    />
  );
  return isShort ? (
    <Screen footer={footer} aside={list}>
      {controls}
    </Screen>
  ) : (
    <Screen
      scrollable={false}
      footer={footer}
      aside={
        isLandscape &&
        mapWaterId !== null && <WaterMapPane waterId={mapWaterId} />
      }>
      {list}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingVertical: SPACING.lg},
  sideContent: {paddingVertical: SPACING.sm, paddingHorizontal: SPACING.lg},
  controls: {paddingBottom: SPACING.sm},
});
