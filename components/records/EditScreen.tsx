import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {type PropsWithChildren, type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../generic/buttons/Button';
import {AppText} from '../generic/display/AppText';
import {Columns} from '../generic/layout/Columns';
import {Screen} from '../generic/layout/Screen';
import {useConfirmDiscard} from '../generic/overlays/useConfirmDiscard';
import {Banner} from '../generic/states/Banner';

interface EditScreenProps {
  isChanged: boolean;
  /** Null while a field is invalid. */
  onSave: (() => Promise<unknown>) | null;
}

/** A form that goes back after saving, and asks before its changes are lost. In landscape, each child is a column. */
export function EditScreen({
  isChanged,
  onSave,
  children,
}: PropsWithChildren<EditScreenProps>): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const save = useMutation({mutationFn: async () => onSave?.()});

  usePreventRemove(isChanged && !save.isSuccess, async ({data}) => {
    if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });
  useEffect(() => {
    if (save.isSuccess) {
      navigation.goBack();
    }
  }, [navigation, save.isSuccess]);

  return (
    <Screen
      wide
      footer={
        <>
          {save.isError && (
            <Banner tone="danger" message={t('common.saveFailed')} />
          )}
          <Button
            label={t('common.save')}
            disabled={!onSave}
            loading={save.isPending}
            onPress={save.mutate}
          />
          {!onSave && (
            <AppText variant="caption" color="secondaryText" align="center">
              {t('records.fixFields')}
            </AppText>
          )}
        </>
      }>
      <Columns>{children}</Columns>
    </Screen>
  );
}
