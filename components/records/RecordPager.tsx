import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import {type ReactElement, useCallback, useLayoutEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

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

const SWIPE_DISTANCE = 60;
const SCROLL_DISTANCE = 16;
/** Leaves the screen's edge to the system's back gesture. */
const EDGE_WIDTH = 32;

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

  const swipe = Gesture.Pan()
    .withTestId('recordSwipe')
    .runOnJS(true)
    .hitSlop({left: -EDGE_WIDTH})
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
    .onEnd(
      ({translationX}, isCompleted) =>
        isCompleted && showRecord(translationX < 0 ? nextId : previousId),
    );

  return (
    <GestureDetector gesture={swipe}>
      <View style={styles.page}>
        <RecordLoader kind={kind} id={id}>
          {children}
        </RecordLoader>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1},
  buttons: {flexDirection: 'row'},
});
