import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {BYTES_PER_MEGABYTE} from '../../../models/units';
import type {FileSizes} from '../../../services/transfer/sharing/estimateFileBytes';
import type {WaterContents} from '../../../services/transfer/sharing/selectRecords';
import {shareWater} from '../../../services/transfer/sharing/shareWater';
import {RADIUS} from '../../../stylesheets';
import {Button} from '../../generic/buttons/Button';
import {ButtonRow} from '../../generic/buttons/ButtonRow';
import {SwitchRow} from '../../generic/forms/SwitchRow';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {useLayout} from '../../generic/hooks/useLayout';
import {useServices} from '../../generic/hooks/useServices';
import {ListRow} from '../../generic/layout/ListRow';
import {Screen} from '../../generic/layout/Screen';
import {useToast} from '../../generic/overlays/useToast';
import {Banner} from '../../generic/states/Banner';
import {LoadingState} from '../../generic/states/LoadingState';
import {TaskProgress} from '../TaskProgress';
import {useTransferTask} from '../useTransferTask';
import {encodePicture, type Picture} from './MapPicture';
import {PicturePreview} from './PicturePreview';
import {RecordChecklist} from './RecordChecklist';
import {usePicture} from './usePicture';
import {useSharedMap} from './useSharedMap';

const PICTURE_TYPE = {extension: 'jpg', mimeType: 'image/jpeg'};
const PREVIEW_HEIGHT_SHARE = 0.32;

interface ShareWaterPageProps {
  waterId: string;
  contents: WaterContents;
  fileSizes: FileSizes;
}

export function ShareWaterPage({
  waterId,
  contents,
  fileSizes,
}: ShareWaterPageProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const services = useServices();
  const showToast = useToast();
  const {height, isLandscape} = useLayout();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(
    new Set(),
  );
  const [includeEchoes, setIncludeEchoes] = useState(false);
  const sharedMap = useSharedMap(waterId, contents);
  const picture = usePicture(contents, sharedMap.data, selectedIds);

  const sharing = useTransferTask(async (startTask, item: Picture | 'file') => {
    if (item === 'file') {
      const options = {waterId, selectedIds, includeEchoes};
      const result = await shareWater(services, options, startTask());
      if (result.unreadableScanCount > 0) {
        const count = result.unreadableScanCount;
        showToast(t('transfer.export.unreadableScans', {count}));
      }
    } else {
      await services.workspace.shareFile(
        {title: contents.name, ...PICTURE_TYPE},
        async path =>
          services.adapters.files.appendBulk(path, await encodePicture(item)),
      );
    }
  });
  if (sharing.status) {
    return (
      <Screen>
        <TaskProgress
          label={t('transfer.export.writing')}
          status={sharing.status}
        />
      </Screen>
    );
  }

  const formatMegabytes = (sizeBytes: number): string => {
    const megabytes = Math.max(0.1, sizeBytes / BYTES_PER_MEGABYTE);
    return formatter.formatNumber(megabytes, megabytes < 10 ? 1 : 0);
  };
  const {withEchoes, withoutEchoes} = fileSizes;
  const preview = sharedMap.isPending ? (
    <LoadingState />
  ) : (
    <PicturePreview picture={picture} />
  );
  const errorText =
    sharing.errorText ?? (sharedMap.isError && t('common.loadFailed'));
  const header = (
    <>
      {!isLandscape && (
        <View style={[styles.preview, {height: height * PREVIEW_HEIGHT_SHARE}]}>
          {preview}
        </View>
      )}
      <ListRow
        icon="file-outline"
        title={t('sharing.fileTitle', {
          size: formatMegabytes(includeEchoes ? withEchoes : withoutEchoes),
        })}
        subtitle={t('sharing.fileHint')}
      />
      {contents.scans.some(scan => scan.hasEcho) && (
        <SwitchRow
          icon="waveform"
          title={t('sharing.echoes')}
          subtitle={t('sharing.echoesHint', {
            size: formatMegabytes(withEchoes - withoutEchoes),
          })}
          value={includeEchoes}
          onChange={setIncludeEchoes}
        />
      )}
      <ListRow
        icon="lock-outline"
        title={t('sharing.privacyTitle')}
        subtitle={t('sharing.privacyHint')}
      />
    </>
  );
  const footer = (
    <>
      {errorText && <Banner tone="danger" message={errorText} />}
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('sharing.sharePicture')}
          disabled={!picture}
          onPress={() => picture && sharing.start(picture)}
        />
        <Button
          label={t('sharing.shareFile')}
          onPress={() => sharing.start('file')}
        />
      </ButtonRow>
    </>
  );
  return (
    <Screen scrollable={false} footer={footer} aside={isLandscape && preview}>
      <RecordChecklist
        contents={contents}
        selectedIds={selectedIds}
        onChange={setSelectedIds}
        header={header}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: {overflow: 'hidden', borderRadius: RADIUS},
});
