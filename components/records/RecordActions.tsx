import {useNavigation} from '@react-navigation/native';
import {
  type ComponentProps,
  type PropsWithChildren,
  type ReactElement,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useSaveChange} from '../generic/hooks/useSaveChange';
import {ListRow} from '../generic/layout/ListRow';
import {useConfirm} from '../generic/overlays/useConfirm';
import {ExportSheet} from '../transfer/ExportSheet';

interface RecordActionsProps {
  name: string;
  /** Without it, the record has no Export row. */
  exportScope?: ComponentProps<typeof ExportSheet>['scope'];
  /** Names what is deleted with the record. */
  deleteMessage: string;
  onDelete(): Promise<void>;
}

/** The rows that end every detail screen; `children` go first. */
export function RecordActions({
  name,
  exportScope,
  deleteMessage,
  onDelete,
  children,
}: PropsWithChildren<RecordActionsProps>): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const saveChange = useSaveChange(t('records.deleteFailed'));
  const [isExporting, setIsExporting] = useState(false);

  const deleteRecord = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('records.deleteTitle', {name}),
      message: deleteMessage,
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) {
      saveChange(() => onDelete().then(navigation.goBack));
    }
  };

  return (
    <View>
      {children}
      {exportScope && (
        <>
          <ListRow
            icon="export-variant"
            title={t('records.export')}
            onPress={() => setIsExporting(true)}
          />
          <ExportSheet
            scope={exportScope}
            visible={isExporting}
            onClose={() => setIsExporting(false)}
          />
        </>
      )}
      <ListRow
        icon="trash-can-outline"
        tone="danger"
        title={t('common.delete')}
        trailing={null}
        onPress={deleteRecord}
      />
    </View>
  );
}
