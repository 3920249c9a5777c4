import {range} from 'd3-array';
import {type ReactElement, useState} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {DRIVING_TOUCH_TARGET, SPACING, TOUCH_TARGET} from '../../stylesheets';
import {useRods} from '../queries/useRods';
import {HoldCallout} from './HoldCallout';
import {RodButton} from './RodButton';
import {RodSheet} from './RodSheet';

const MIN_BUTTON_WIDTH = DRIVING_TOUCH_TARGET + TOUCH_TARGET;
const MIN_WIDE_BUTTON_WIDTH = 160;
/** On the smallest phone; it applies until the bar is measured. */
const MIN_BAR_WIDTH = 336;

/** A button for each rod of the current water, in as few rows as its width allows. */
export function RodBar({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const rods = useRods();
  const [width, setWidth] = useState(MIN_BAR_WIDTH);
  const [openRodId, setOpenRodId] = useState<string | null>(null);
  const [heldRodId, setHeldRodId] = useState<string | null>(null);
  if (rods.length === 0) {
    return null;
  }
  const openRod = rods.find(({id}) => id === openRodId);
  const heldRod = rods.find(({id}) => id === heldRodId);
  const isOneRow = width / rods.length >= MIN_BUTTON_WIDTH;
  const isColumn = width < 2 * MIN_BUTTON_WIDTH;
  const wrappedColumnCount = isColumn ? 1 : 2;
  const columnCount = isOneRow ? rods.length : wrappedColumnCount;
  const height = isOneRow ? DRIVING_TOUCH_TARGET : TOUCH_TARGET;
  return (
    <View style={style}>
      <View
        style={styles.rows}
        // A hidden tab reports no size.
        onLayout={({nativeEvent}) =>
          setWidth(nativeEvent.layout.width || width)
        }>
        {range(0, rods.length, columnCount).map(startIndex => (
          <View key={startIndex} style={[styles.row, {height}]}>
            {rods.slice(startIndex, startIndex + columnCount).map(rod => (
              <RodButton
                key={rod.id}
                rod={rod}
                isNarrow={width / columnCount < MIN_WIDE_BUTTON_WIDTH}
                onOpen={() => setOpenRodId(rod.id)}
                onHoldingChange={isHeld => setHeldRodId(isHeld ? rod.id : null)}
              />
            ))}
          </View>
        ))}
        {heldRod && (
          <HoldCallout key={heldRod.id} rod={heldRod} isBeside={isColumn} />
        )}
      </View>
      {openRod && <RodSheet rod={openRod} onClose={() => setOpenRodId(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: {gap: SPACING.xs},
  row: {flexDirection: 'row', gap: SPACING.xs},
});
