import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {DRIVING_TOUCH_TARGET, SPACING, TOUCH_TARGET} from '../../stylesheets';
import {useRods} from '../queries/useRods';
import {FishButton} from './FishButton';
import {FishSheet} from './FishSheet';
import {HoldCallout} from './HoldCallout';
import {RodButton} from './RodButton';
import {RodSheet} from './RodSheet';
import {useRodCardStyles} from './useRodCardStyles';

const COLUMN_PITCH = TOUCH_TARGET + SPACING.xs;
/** With its own Fish. */
const MIN_BUTTON_WIDTH = DRIVING_TOUCH_TARGET + TOUCH_TARGET;
const MIN_WIDE_BUTTON_WIDTH = 160;
/** On the smallest phone; it applies until the bar is measured. */
const MIN_BAR_WIDTH = 336;

/** A button for each rod of the current water, in one row, or in a column where it is narrow. */
export function RodBar(): ReactElement | null {
  const {t} = useTranslation();
  const cardStyles = useRodCardStyles();
  const rods = useRods();
  const [width, setWidth] = useState(MIN_BAR_WIDTH);
  const [openRodId, setOpenRodId] = useState<string | null>(null);
  const [heldRodId, setHeldRodId] = useState<string | null>(null);
  const [isFishSheetVisible, setFishSheetVisible] = useState(false);
  if (rods.length === 0) {
    return null;
  }
  const openRod = rods.find(({id}) => id === openRodId);
  const heldRod = rods.find(({id}) => id === heldRodId);
  const isColumn = width < 2 * MIN_BUTTON_WIDTH;
  const buttonWidth = isColumn ? width : width / rods.length;
  const hasFishButtons = buttonWidth >= MIN_BUTTON_WIDTH;
  return (
    <View>
      <View
        style={[
          styles.buttons,
          isColumn
            ? {height: rods.length * COLUMN_PITCH - SPACING.xs}
            : styles.row,
        ]}
        // A hidden tab reports no size.
        onLayout={({nativeEvent}) =>
          setWidth(nativeEvent.layout.width || width)
        }>
        {rods.map(rod => (
          <RodButton
            key={rod.id}
            rod={rod}
            isNarrow={buttonWidth < MIN_WIDE_BUTTON_WIDTH}
            hasFishButton={hasFishButtons}
            onOpen={() => setOpenRodId(rod.id)}
            onHoldingChange={isHeld => setHeldRodId(isHeld ? rod.id : null)}
          />
        ))}
        {!hasFishButtons && (
          <FishButton
            accessibilityLabel={t('catches.fish')}
            style={cardStyles.card}
            onPress={() => setFishSheetVisible(true)}
          />
        )}
        {heldRod && (
          <HoldCallout key={heldRod.id} rod={heldRod} isBeside={isColumn} />
        )}
      </View>
      {openRod && <RodSheet rod={openRod} onClose={() => setOpenRodId(null)} />}
      <FishSheet
        visible={isFishSheetVisible}
        onClose={() => setFishSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {gap: SPACING.xs},
  row: {flexDirection: 'row', height: DRIVING_TOUCH_TARGET},
});
