import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {RodWithSpot} from '../../models/rod';
import type {Spot} from '../../models/spot';
import {useTripStore} from '../autopilot/tripStore';
import {useBoatCommand} from '../autopilot/useBoatCommand';
import {GestureTouchable} from '../generic/buttons/GestureTouchable';
import {useHold} from '../generic/buttons/useHold';
import {useServices} from '../generic/hooks/useServices';
import {FishButton} from './FishButton';
import {RodFace} from './RodFace';
import {useRodBoat} from './useRodBoat';
import {useRodCardStyles} from './useRodCardStyles';
import {useRodText} from './useRodText';

interface RodButtonProps {
  rod: RodWithSpot;
  isNarrow: boolean;
  hasFishButton: boolean;
  onOpen(): void;
  onHoldingChange(isHolding: boolean): void;
}

/** A hold sends the boat with the rod, and a tap opens it. */
export function RodButton({
  rod,
  isNarrow,
  hasFishButton,
  onOpen,
  onHoldingChange,
}: RodButtonProps): ReactElement {
  const {t} = useTranslation();
  const styles = useRodCardStyles();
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
    <View style={[styles.card, styles.row]}>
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
        containerStyle={styles.face}
        {...(canHold ? hold.touchableProps : {onPress: onOpen})}>
        {isPressed => (
          <>
            {isPressed && canHold && hold.progress}
            <RodFace rod={rod} text={text} isNarrow={isNarrow} />
          </>
        )}
      </GestureTouchable>
      {hasFishButton && (
        <FishButton
          accessibilityLabel={t('catches.fishOnRod', {number})}
          style={styles.divider}
          onPress={() => catchLog.openDraft(rod)}
        />
      )}
    </View>
  );
}
