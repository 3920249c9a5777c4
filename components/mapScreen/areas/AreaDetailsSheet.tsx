import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {AreaDraft} from '../../../models/areaDraft';
import {isClosedKind, MAP_AREA_KINDS} from '../../../models/mapArea';
import {MAX_NAME_LENGTH} from '../../../models/spot';
import {Button} from '../../generic/buttons/Button';
import {ButtonRow} from '../../generic/buttons/ButtonRow';
import {SegmentedControl} from '../../generic/forms/SegmentedControl';
import {TextField} from '../../generic/forms/TextField';
import {useSaveChange} from '../../generic/hooks/useSaveChange';
import {useServices} from '../../generic/hooks/useServices';
import {useConfirm} from '../../generic/overlays/useConfirm';
import {Sheet} from '../../generic/overlays/Sheet';
import {getAreaName} from '../../map/content/areaText';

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
        <SegmentedControl
          accessibilityLabel={t('areas.details.title')}
          options={MAP_AREA_KINDS.filter(isClosedKind).map(kind => ({
            value: kind,
            label: t(`areas.kinds.${kind}`),
          }))}
          value={draft.kind}
          onChange={kind => areaEditor.updateDraft({kind})}
        />
      )}
    </Sheet>
  );
}
