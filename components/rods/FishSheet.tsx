import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {RodWithSpot} from '../../models/rod';
import {useSaveDraft} from '../catches/useSaveDraft';
import {AppText} from '../generic/display/AppText';
import {joinDetails} from '../generic/display/joinDetails';
import {useServices} from '../generic/hooks/useServices';
import {ListRow} from '../generic/layout/ListRow';
import {Sheet} from '../generic/overlays/Sheet';
import {useRods} from '../queries/useRods';
import {RodNumber} from './RodNumber';
import {useRodText} from './useRodText';

interface FishSheetProps {
  visible: boolean;
  onClose(): void;
}

/** For a Fish button that all rods share. Choosing the rod saves the catch, so that it still takes two touches. */
export function FishSheet({visible, onClose}: FishSheetProps): ReactElement {
  const {t} = useTranslation();
  const {catchLog} = useServices();
  const rods = useRods();
  const save = useSaveDraft();
  const saveCatch = (rod: RodWithSpot): void => {
    onClose();
    save.mutate(catchLog.createDraft(rod));
  };
  return (
    <Sheet visible={visible} title={t('catches.save')} onClose={onClose}>
      <AppText color="secondaryText">{t('catches.detailsLater')}</AppText>
      <View>
        {rods.map(rod => (
          <RodChoice key={rod.id} rod={rod} onPress={() => saveCatch(rod)} />
        ))}
      </View>
    </Sheet>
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
