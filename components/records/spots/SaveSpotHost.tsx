import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';

import type {BottomType} from '../../../models/spot';
import {useServices} from '../../generic/hooks/useServices';
import {NameSheet} from '../../generic/overlays/NameSheet';
import {useToast} from '../../generic/overlays/useToast';
import {useRecordQuery} from '../../queries/useRecordQuery';
import {type SpotDraft, useSpotDraftStore} from '../../saveSpot/useSaveSpot';
import {WaterField} from '../WaterPicker';
import {BottomTypeField} from './BottomTypeField';
import {SpotPositionField} from './SpotPositionField';

/** Shows the sheet that `useSaveSpot` opens. */
export function SaveSpotHost(): ReactElement | null {
  const store = useSpotDraftStore();
  const draft = useStore(store, state => state.spotDraft);
  return (
    draft && (
      <SaveSpotSheet
        draft={draft}
        onClose={() => store.setState({spotDraft: null})}
      />
    )
  );
}

function SaveSpotSheet({
  draft,
  onClose,
}: {
  draft: SpotDraft;
  onClose(): void;
}): ReactElement | null {
  const {t} = useTranslation();
  const showToast = useToast();
  const {records, currentWater, adapters} = useServices();
  const options = draft.alternative ? [draft, draft.alternative] : [draft];
  const [optionIndex, setOptionIndex] = useState(0);
  const {position, depthM} = options[optionIndex] ?? draft;
  const [bottomType, setBottomType] = useState<BottomType | null>(null);
  /** Undefined until the user picks a water. */
  const [chosenWaterId, setChosenWaterId] = useState<string | null>();
  // Keyed by this opening, so that the suggested name is never one from a cached count.
  const [openedAt] = useState(() => performance.now());
  const defaults = useRecordQuery('spots', ['draft', openedAt], async () => ({
    spotCount: await records.spots.count(),
    waterIds: await Promise.all(
      options.map(option => currentWater.findWaterId(option.position)),
    ),
  }));
  if (defaults.isPending) {
    return null;
  }
  const waterId =
    chosenWaterId === undefined
      ? (defaults.data?.waterIds[optionIndex] ?? null)
      : chosenWaterId;

  const saveSpot = async (name: string): Promise<void> => {
    await records.spots.create({
      ...position,
      name,
      depthM,
      bottomType,
      notes: '',
      waterId,
    });
    adapters.haptics.trigger('success');
    showToast(t('records.spot.savedToast', {name}));
    if (currentWater.store.getState().waterId === null) {
      await currentWater.switchTo(waterId);
    }
  };

  return (
    <NameSheet
      title={t('records.spot.save')}
      initialName={t('records.spot.defaultName', {
        number: (defaults.data?.spotCount ?? 0) + 1,
      })}
      onSave={saveSpot}
      onClose={onClose}>
      <View>
        <SpotPositionField
          options={options}
          selectedIndex={optionIndex}
          onChange={setOptionIndex}
        />
        <WaterField
          waterId={waterId}
          position={position}
          onChange={setChosenWaterId}
        />
      </View>
      <BottomTypeField value={bottomType} onChange={setBottomType} />
    </NameSheet>
  );
}
