import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Position} from '../../models/position';
import {Button} from '../generic/buttons/Button';
import {ChoiceRow} from '../generic/forms/ChoiceRow';
import {useServices} from '../generic/hooks/useServices';
import {ListRow} from '../generic/layout/ListRow';
import {NameSheet} from '../generic/overlays/NameSheet';
import {Sheet} from '../generic/overlays/Sheet';
import {useWaterName, useWaters} from '../queries/useWaters';

interface WaterFieldProps {
  waterId: string | null;
  onChange(waterId: string | null): void;
  /** Where a water created here is located. */
  position?: Position | null;
}

interface WaterPickerProps extends WaterFieldProps {
  onClose(): void;
}

/** A sheet that chooses or creates a water. Mount it to open it. */
export function WaterPicker({
  waterId,
  onChange,
  position = null,
  onClose,
}: WaterPickerProps): ReactElement {
  const {t} = useTranslation();
  const {currentWater} = useServices();
  const waters = useWaters();
  const [isCreating, setIsCreating] = useState(false);

  if (isCreating) {
    const createWater = async (name: string): Promise<void> =>
      onChange((await currentWater.create(name, position)).id);
    return (
      <NameSheet
        title={t('records.waters.create')}
        initialName=""
        onSave={createWater}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet visible title={t('records.waters.choose')} onClose={onClose}>
      <View>
        {[...waters, {id: null, name: t('records.noWater')}].map(
          ({id, name}) => (
            <ChoiceRow
              key={id}
              title={name}
              selected={id === waterId}
              onPress={() => {
                onChange(id);
                onClose();
              }}
            />
          ),
        )}
      </View>
      <Button
        variant="secondary"
        icon="plus"
        label={t('records.waters.create')}
        onPress={() => setIsCreating(true)}
      />
    </Sheet>
  );
}

/** A row that names the water and opens the picker. */
export function WaterField(props: WaterFieldProps): ReactElement {
  const {t} = useTranslation();
  const waterName = useWaterName(props.waterId);
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <ListRow
        icon="waves"
        title={t('records.water')}
        subtitle={waterName ?? t('records.noWater')}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <WaterPicker {...props} onClose={() => setIsPicking(false)} />
      )}
    </>
  );
}
