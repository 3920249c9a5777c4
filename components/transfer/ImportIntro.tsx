import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {BYTES_PER_MEGABYTE} from '../../models/units';
import {MAX_IMPORT_FILE_BYTES} from '../../services/transfer/import/limits';
import {AppText} from '../generic/AppText';
import {Button} from '../generic/Button';
import {EmptyState} from '../generic/EmptyState';
import {ListRow} from '../generic/ListRow';
import {Screen} from '../generic/Screen';
import {Section} from '../generic/Section';
import {useLayout} from '../generic/useLayout';

const FORMATS = [
  {key: 'waypointFormats', icon: 'map-marker-path'},
  {key: 'csvFormat', icon: 'table'},
  {key: 'nmeaFormat', icon: 'radar'},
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
      <Section>
        {FORMATS.map(({key, icon}) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`transfer.import.${key}`)}
            subtitle={t(`transfer.import.${key}Hint`)}
          />
        ))}
      </Section>
      <AppText variant="caption" color="secondaryText" align="center">
        {t('transfer.import.sizeLimit', {
          megabytes: MAX_IMPORT_FILE_BYTES / BYTES_PER_MEGABYTE,
        })}
      </AppText>
    </Screen>
  );
}
