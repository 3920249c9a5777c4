import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {BYTES_PER_GIGABYTE, BYTES_PER_MEGABYTE} from '../../models/units';
import {
  MAX_IMPORT_FILE_BYTES,
  MAX_LOG_BYTES,
} from '../../services/transfer/import/limits';
import {Button} from '../generic/buttons/Button';
import {AppText} from '../generic/display/AppText';
import {useLayout} from '../generic/hooks/useLayout';
import {Columns} from '../generic/layout/Columns';
import {ListRow} from '../generic/layout/ListRow';
import {Screen} from '../generic/layout/Screen';
import {Section} from '../generic/layout/Section';
import {EmptyState} from '../generic/states/EmptyState';

const FORMAT_GROUPS = [
  {
    titleKey: 'depthGroup',
    formats: [
      {key: 'lowranceFormats', icon: 'waveform'},
      {key: 'deeperFormat', icon: 'radar'},
      {key: 'csvFormat', icon: 'table'},
      {key: 'nmeaFormat', icon: 'text-box-outline'},
    ],
  },
  {
    titleKey: 'placeGroup',
    formats: [
      {key: 'waypointFormats', icon: 'map-marker-path'},
      {key: 'areaFormats', icon: 'vector-polygon'},
      {key: 'missionFormat', icon: 'ferry'},
      {key: 'sharedFormat', icon: 'share-variant-outline'},
    ],
  },
] as const;

export function ImportIntro({
  onChooseFile,
}: {
  onChooseFile(): void;
}): ReactElement {
  const {t} = useTranslation();
  const {isShort} = useLayout();
  return (
    <Screen
      wide
      footer={
        <Button
          icon="folder-open-outline"
          label={t('transfer.import.chooseFile')}
          onPress={onChooseFile}
        />
      }>
      {!isShort && (
        <EmptyState
          icon="tray-arrow-down"
          title={t('transfer.import.introTitle')}
          message={t('transfer.import.intro')}
        />
      )}
      <Columns>
        {FORMAT_GROUPS.map(({titleKey, formats}) => (
          <Section key={titleKey} title={t(`transfer.import.${titleKey}`)}>
            {formats.map(({key, icon}) => (
              <ListRow
                key={key}
                icon={icon}
                title={t(`transfer.import.${key}`)}
                subtitle={t(`transfer.import.${key}Hint`)}
              />
            ))}
          </Section>
        ))}
      </Columns>
      <AppText variant="caption" color="secondaryText" align="center">
        {t('transfer.import.sizeLimit', {
          gigabytes: Math.floor(MAX_LOG_BYTES / BYTES_PER_GIGABYTE),
          megabytes: MAX_IMPORT_FILE_BYTES / BYTES_PER_MEGABYTE,
        })}
      </AppText>
    </Screen>
  );
}
