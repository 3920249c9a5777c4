import {range} from 'd3-array';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {MAX_ROD_COUNT, type RodWithSpot} from '../../models/rod';
import type {Spot} from '../../models/spot';
import {
  createThemedStyles,
  RADIUS,
  SPACING,
  TOUCH_TARGET,
} from '../../stylesheets';
import {Touchable} from '../generic/buttons/Touchable';
import {AppText} from '../generic/display/AppText';
import {useSaveChange} from '../generic/hooks/useSaveChange';
import {useServices} from '../generic/hooks/useServices';
import {useConfirm} from '../generic/overlays/useConfirm';
import {NewWaterSheet} from '../map/NewWaterSheet';
import {useRods} from '../queries/useRods';
import {RodSheet} from './RodSheet';

const ROD_NUMBERS = range(1, MAX_ROD_COUNT + 1);

/** One touch gives `spot` to a rod, and a second one opens that rod. */
export function RodAssignment({spot}: {spot: Spot}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {currentWater, rods} = useServices();
  const confirm = useConfirm();
  const saveChange = useSaveChange();
  const spotRods = useRods().filter(rod => rod.spotId === spot.id);
  const [sheet, setSheet] = useState<{
    type: 'rod' | 'newWater';
    number: number;
  } | null>(null);
  const closeSheet = (): void => setSheet(null);
  const findRod = (number: number): RodWithSpot | undefined =>
    spotRods.find(rod => rod.number === number);
  const openRod = sheet?.type === 'rod' && findRod(sheet.number);

  const assignRodOfWater = async (
    number: number,
    waterId: string,
  ): Promise<void> => {
    const rod = (await rods.list(waterId)).find(
      candidate => candidate.number === number,
    );
    const canMove =
      !rod?.spot ||
      !rod.baitedAt ||
      (await confirm({
        title: t('rods.move.title', {number}),
        message: t('rods.move.message', {name: rod.spot.name}),
        confirmLabel: t('rods.move.action'),
      }));
    if (canMove) {
      await rods.assignSpot({waterId, number, spotId: spot.id});
    }
  };
  const assignRod = async (number: number): Promise<void> => {
    const waterId = spot.waterId ?? (await currentWater.findWaterId(spot));
    if (waterId === null) {
      setSheet({type: 'newWater', number});
    } else {
      await assignRodOfWater(number, waterId);
    }
  };

  return (
    <View style={styles.row}>
      <AppText variant="label" color="secondaryText" style={styles.label}>
        {t('catches.rod')}
      </AppText>
      {ROD_NUMBERS.map(number => {
        const isAssigned = findRod(number) !== undefined;
        return (
          <Touchable
            key={number}
            accessibilityLabel={t(isAssigned ? 'rods.name' : 'rods.assign', {
              number,
            })}
            aria-selected={isAssigned}
            onPress={() =>
              isAssigned
                ? setSheet({type: 'rod', number})
                : saveChange(() => assignRod(number))
            }
            style={[styles.option, isAssigned && styles.assignedOption]}>
            <AppText variant="strong" color={isAssigned ? 'onAccent' : 'text'}>
              {number}
            </AppText>
          </Touchable>
        );
      })}
      {openRod && <RodSheet rod={openRod} onClose={closeSheet} />}
      {sheet?.type === 'newWater' && (
        <NewWaterSheet
          position={spot}
          onCreated={({id}) =>
            saveChange(() => assignRodOfWater(sheet.number, id))
          }
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  label: {paddingHorizontal: SPACING.xs},
  option: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  assignedOption: {backgroundColor: colors.accent},
}));
