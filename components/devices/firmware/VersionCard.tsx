import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Device} from '../../../models/device';
import type {FirmwareInfo} from '../../../models/firmware';
import {BYTES_PER_MEGABYTE} from '../../../models/units';
import {StatRow} from '../../generic/display/StatRow';
import {useFormatter} from '../../generic/hooks/useFormatter';

interface VersionCardProps {
  device: Device;
  info: FirmwareInfo;
  isDownloaded: boolean;
}

export function VersionCard({
  device,
  info,
  isDownloaded,
}: VersionCardProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const size = formatter.formatNumber(info.sizeBytes / BYTES_PER_MEGABYTE, 1);
  return (
    <StatRow
      stats={[
        {label: t('firmware.installedVersion'), value: device.firmware},
        {label: t('firmware.availableVersion'), value: info.version},
        {
          label: t(
            isDownloaded ? 'firmware.downloaded' : 'firmware.toDownload',
          ),
          value: t('firmware.size', {size}),
        },
      ]}
    />
  );
}
