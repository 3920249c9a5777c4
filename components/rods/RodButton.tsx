import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {RodWithSpot} from '../../models/rod';
import type {Spot} from '../../models/spot';
import {createThemedStyles, RADIUS, TOUCH_TARGET} from '../../stylesheets';
import {useTripStore} from '../autopilot/tripStore';
import {useBoatCommand} from '../autopilot/useBoatCommand';
import {GestureTouchable} from '../generic/buttons/GestureTouchable';
import {useHold} from '../generic/buttons/useHold';
import {AppText} from '../generic/display/AppText';
import {Icon} from '../generic/display/Icon';
import {useServices} from '../generic/hooks/useServices';
import {RodFace} from './RodFace';
import {useRodBoat} from './useRodBoat';
import {useRodText} from './useRodText';

interface RodButtonProps {
  rod: RodWithSpot;
  isNarrow: boolean;
  onOpen(): void;
  onHoldingChange(isHolding: boolean): void;
}

/** A hold sends the boat with the rod, and a tap opens it. Fish sits beside it. */
export function RodButton({
  rod,
  isNarrow,
  onOpen,
  onHoldingChange,
}: RodButtonProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {adapters, catchLog, rodTrips} = useServices();
  const tripStore = useTripStore();
  const runCommand = useBoatCommand();
  const text = useRodText(rod);
  const mayArm = useRodBoat()?.needsArming === true;
  const {number, spot} = rod;
  const canHold = text.action !== null;

  const startTrip = async (target: Spot): Promise<void> => {
    adapters.haptics.trigger('selection');
    if ((await rodTrips.start(rod, target, {mayArm})) === 'needsPreview') {
      tripStore.setState({pendingRequest: rodTrips.createRequest(rod, target)});
    }
  };
  const hold = useHold({
    onHold: () => spot && runCommand(() => startTrip(spot)),
    onShortPress: onOpen,
    onHoldingChange,
  });

  return (
    <View style={styles.card}>
      <GestureTouchable
        accessibilityLabel={text.action ?? t('rods.name', {number})}
        accessibilityHint={[
          text.spotName,
          text.hoppers,
          text.state,
          canHold && t('rods.holdHint'),
        ]
          .filter(Boolean)
          .join('. ')}
        containerStyle={styles.rod}
        {...(canHold ? hold.touchableProps : {onPress: onOpen})}>
        {isPressed => (
          <>
            {isPressed && canHold && hold.progress}
            <RodFace rod={rod} text={text} isNarrow={isNarrow} />
          </>
        )}
      </GestureTouchable>
      <GestureTouchable
        accessibilityLabel={t('catches.fishOnRod', {number})}
        containerStyle={styles.fish}
        onPress={() => catchLog.openDraft(rod)}>
        <Icon name="fish" size={22} color="accent" />
        <AppText
          variant="label"
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.fishLabel}>
          {t('catches.fish')}
        </AppText>
      </GestureTouchable>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  card: {
    flex: 1,
    flexDirection: 'row',
    borderRadius: RADIUS,
    backgroundColor: colors.raisedSurface,
    boxShadow: `inset 0 0 0 1px ${colors.separator}`,
    overflow: 'hidden',
  },
  rod: {flex: 1},
  fish: {
    width: TOUCH_TARGET,
    borderLeftWidth: 1,
    borderColor: colors.separator,
  },
  fishLabel: {fontSize: 11, lineHeight: 14},
}));
