import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {AreaDraft} from '../../../models/areaDraft';
import {isClosedKind, MAP_AREA_KINDS} from '../../../models/mapArea';
import {MAX_NAME_LENGTH} from '../../../models/spot';
import {Button} from '../../generic/buttons/Button';
import {ButtonRow} from '../../generic/buttons/ButtonRow';
import {ChoiceRow} from '../../generic/forms/ChoiceRow';
import {TextField} from '../../generic/forms/TextField';
import {useSaveChange} from '../../generic/hooks/useSaveChange';
import {useServices} from '../../generic/hooks/useServices';
import {useConfirm} from '../../generic/overlays/useConfirm';
import {Sheet} from '../../generic/overlays/Sheet';
import {AREA_ICONS, getAreaName} from '../../map/content/areaText';

function NameField({
  initialName,
  onChange,
}: {
  initialName: string;
  onChange(name: string): void;
}): ReactElement {
  const {t} = useTranslation();
  const [name, setName] = useState(initialName);
  return (
    <TextField
      label={t('areas.details.name')}
      value={name}
      maxLength={MAX_NAME_LENGTH}
      returnKeyType="done"
      onChangeText={text => {
        setName(text);
        onChange(text);
      }}
    />
  );
}

/** Changes the draft's name and kind, which are stored with its outline, or deletes its area. */
export function AreaDetailsSheet({
  draft,
  onClose,
}: {
  draft: AreaDraft;
  onClose(): void;
}): ReactElement {
  const {t} = useTranslation();
  const {areaEditor} = useServices();
  const confirm = useConfirm();
  const saveChange = useSaveChange(t('records.deleteFailed'));

  const deleteArea = async (): Promise<void> => {
    onClose();
    const isConfirmed = await confirm({
      title: t('records.deleteTitle', {name: getAreaName(t, draft)}),
      message: t('areas.details.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) {
      saveChange(() => areaEditor.deleteArea());
    }
  };

  const footer = (
    <ButtonRow>
      {draft.areaId !== null && (
        <Button
          variant="dangerSecondary"
          label={t('common.delete')}
          onPress={deleteArea}
        />
      )}
      <Button label={t('common.done')} onPress={onClose} />
    </ButtonRow>
  );
  return (
    <Sheet
      visible
      title={t('areas.details.title')}
      footer={footer}
      onClose={onClose}>
      <NameField
        initialName={draft.name}
        onChange={name => areaEditor.updateDraft({name})}
      />
      {isClosedKind(draft.kind) && (
        <View>
          {MAP_AREA_KINDS.filter(isClosedKind).map(kind => (
            <ChoiceRow
              key={kind}
              icon={AREA_ICONS[kind]}
              title={t(`areas.kinds.${kind}`)}
              selected={kind === draft.kind}
              onPress={() => areaEditor.updateDraft({kind})}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}
