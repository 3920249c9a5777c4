import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {RodWithSpot} from '../../models/rod';
import {useSaveDraft} from '../catches/useSaveDraft';
import {AppText} from '../generic/display/AppText';
import {joinDetails} from '../generic/display/joinDetails';
import {useServices} from '../generic/hooks/useServices';
import {ListRow} from '../generic/layout/ListRow';
import {Sheet} from '../generic/overlays/Sheet';
import {FishButton} from './FishButton';
import {RodNumber} from './RodNumber';
import {useRodCardStyles} from './useRodCardStyles';
import {useRodText} from './useRodText';

interface SharedFishButtonProps {
  rods: RodWithSpot[];
  /** Hides the button only, so that its sheet stays open through a rotation. */
  isHidden: boolean;
}

/** One Fish for all `rods`. Choosing the rod saves the catch, so that it still takes two touches. */
export function SharedFishButton({
  rods,
  isHidden,
}: SharedFishButtonProps): ReactElement {
  const {t} = useTranslation();
  const styles = useRodCardStyles();
  const {catchLog} = useServices();
  const save = useSaveDraft();
  const [isOpen, setIsOpen] = useState(false);
  const saveCatch = (rod: RodWithSpot): void => {
    setIsOpen(false);
    save.mutate(catchLog.createDraft(rod));
  };
  return (
    <>
      {!isHidden && (
        <FishButton
          accessibilityLabel={t('catches.fish')}
          style={styles.card}
          onPress={() => setIsOpen(true)}
        />
      )}
      <Sheet
        visible={isOpen}
        title={t('catches.save')}
        onClose={() => setIsOpen(false)}>
        <AppText color="secondaryText">{t('catches.detailsLater')}</AppText>
        <View>
          {rods.map(rod => (
            <RodChoice key={rod.id} rod={rod} onPress={() => saveCatch(rod)} />
          ))}
        </View>
      </Sheet>
    </>
  );
}

interface RodChoiceProps {
  rod: RodWithSpot;
  onPress(): void;
}

function RodChoice({rod, onPress}: RodChoiceProps): ReactElement {
  const {t} = useTranslation();
  const {elapsed, spotName} = useRodText(rod);
  return (
    <ListRow
      leading={<RodNumber rod={rod} size={36} />}
      title={t('catches.fishOnRod', {number: rod.number})}
      subtitle={joinDetails(spotName, elapsed)}
      trailing={
        <AppText variant="strong" color="accent">
          {t('common.save')}
        </AppText>
      }
      onPress={onPress}
    />
  );
}
