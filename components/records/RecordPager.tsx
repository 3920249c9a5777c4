import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import {
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useLayoutEffect,
} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import type {RecordKind, RecordModels} from '../../models/recordKinds';
import {getTable} from '../../services/database/Records';
import {RoundButton} from '../generic/buttons/RoundButton';
import type {
  RecordDetailParams,
  RecordDetailScreen,
  RecordsStackParams,
} from '../navigation';
import {useRecordQuery} from '../queries/useRecordQuery';
import {RecordLoader} from './RecordLoader';
import {usePageSwipe} from './usePageSwipe';

type DetailNavigation = NativeStackNavigationProp<
  RecordsStackParams,
  RecordDetailScreen
>;

interface RecordPagerProps<Kind extends RecordKind> {
  kind: Kind;
  params: RecordDetailParams;
  children(record: RecordModels[Kind]): ReactElement;
}

/** Shows one record of a list and moves to its neighbours, by a swipe or by buttons in the header. */
export function RecordPager<Kind extends RecordKind>({
  kind,
  params: {id, query},
  children,
}: RecordPagerProps<Kind>): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<DetailNavigation>();
  const {data: siblingIds = []} = useRecordQuery(
    kind,
    ['ids', query],
    async records => (query ? getTable(records, kind).listIds(query) : []),
  );
  const index = siblingIds.indexOf(id);
  const previousId: string | undefined = siblingIds[index - 1];
  const nextId: string | undefined = siblingIds[index + 1];
  const showRecord = useCallback(
    (recordId?: string) => recordId && navigation.setParams({id: recordId}),
    [navigation],
  );

  useLayoutEffect(() => {
    if (previousId ?? nextId) {
      navigation.setOptions({
        headerRight: () => (
          <View style={styles.buttons}>
            <RoundButton
              icon="chevron-left"
              variant="plain"
              color="onNavigationBar"
              accessibilityLabel={t('records.previous')}
              disabled={!previousId}
              onPress={() => showRecord(previousId)}
            />
            <RoundButton
              icon="chevron-right"
              variant="plain"
              color="onNavigationBar"
              accessibilityLabel={t('records.next')}
              disabled={!nextId}
              onPress={() => showRecord(nextId)}
            />
          </View>
        ),
      });
    } else {
      navigation.setOptions({headerRight: undefined});
    }
  }, [navigation, nextId, previousId, showRecord, t]);

  const {gesture, dragX, neighborId} = usePageSwipe({
    id,
    previousId,
    nextId,
    onChange: showRecord,
  });

  // The key keeps the neighbour mounted when it becomes the current page.
  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.pager}>
        {(neighborId ? [id, neighborId] : [id]).map(pageId => (
          <Page
            key={pageId}
            pageOffset={siblingIds.indexOf(pageId) - index}
            dragX={dragX}>
            <RecordLoader kind={kind} id={pageId}>
              {children}
            </RecordLoader>
          </Page>
        ))}
      </View>
    </GestureDetector>
  );
}

interface PageProps {
  /** In pages from the current one. */
  pageOffset: number;
  dragX: SharedValue<number> | null;
}

function Page({
  pageOffset,
  dragX,
  children,
}: PropsWithChildren<PageProps>): ReactElement {
  const {width} = useWindowDimensions();
  const position = useAnimatedStyle(() => ({
    transform: [{translateX: pageOffset * width + (dragX?.get() ?? 0)}],
  }));
  return (
    <Animated.View
      aria-hidden={pageOffset !== 0}
      style={[StyleSheet.absoluteFill, dragX && styles.draggedPage, position]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pager: {flex: 1, overflow: 'hidden'},
  draggedPage: {pointerEvents: 'none'},
  buttons: {flexDirection: 'row'},
});
