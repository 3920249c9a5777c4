import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {DepthUnit} from '../../models/settings';
import {nameSchema} from '../../models/spot';
import type {ImportOptions} from '../../services/transfer/import/commitImport';
import type {ImportPreview} from '../../services/transfer/import/ImportService';
import {createThemedStyles, RADIUS, SPACING} from '../../stylesheets';
import {Button} from '../generic/buttons/Button';
import {ButtonRow} from '../generic/buttons/ButtonRow';
import {AppText} from '../generic/display/AppText';
import {Icon} from '../generic/display/Icon';
import {SegmentedControl} from '../generic/forms/SegmentedControl';
import {useLayout} from '../generic/hooks/useLayout';
import {useServices} from '../generic/hooks/useServices';
import {Screen} from '../generic/layout/Screen';
import {Section} from '../generic/layout/Section';
import {Banner} from '../generic/states/Banner';
import {AreaKindChoice} from './AreaKindChoice';
import {ImportMap} from './ImportMap';
import {ImportFindings} from './ImportFindings';
import {ImportOmissions} from './ImportOmissions';
import {ImportResultPage} from './ImportResultPage';
import {LongRouteChoice} from './LongRouteChoice';
import {TaskProgress} from './TaskProgress';
import {useTransferTask} from './useTransferTask';
import {WaterChoice} from './WaterChoice';

const MAP_ASPECT_RATIO = 1.7;

interface ImportPreviewPageProps {
  preview: ImportPreview;
  onChooseFile(): void;
}

/** The choices survive a cancelled or failed import, so that a retry is one tap. */
export function ImportPreviewPage({
  preview,
  onChooseFile,
}: ImportPreviewPageProps): ReactElement {
  const {t} = useTranslation();
  const {importer} = useServices();
  const styles = useStyles();
  const {isLandscape, isShort} = useLayout();
  const [options, setOptions] = useState<ImportOptions>({
    water: preview.suggestedWater,
    longRoutes: 'split',
    depthUnit: 'm',
    areaKind: preview.suggestedAreaKind,
  });
  const updateOptions = (changes: Partial<ImportOptions>): void =>
    setOptions({...options, ...changes});
  const importing = useTransferTask(startTask =>
    importer.commit(preview, options, startTask()),
  );

  if (importing.status) {
    return (
      <Screen>
        <TaskProgress
          label={t('transfer.import.importing')}
          status={importing.status}
        />
      </Screen>
    );
  }
  if (importing.result) {
    return (
      <ImportResultPage result={importing.result} onChooseFile={onChooseFile} />
    );
  }

  const {fileName, fileCount, spots, launchSites, routes, areas, tracks} =
    preview;
  const hasShapes = [spots, launchSites, routes, areas].some(
    records => records.length > 0,
  );
  const hasNewRecords = hasShapes || tracks.length > 0;
  const hasDuplicates = preview.skipped.some(({reason}) =>
    reason.startsWith('duplicate'),
  );
  const hasPositions =
    hasShapes || tracks.some(track => track.soundings.count > 0);
  const map = hasPositions && <ImportMap plan={preview} options={options} />;
  const isWaterValid =
    options.water.type !== 'new' ||
    nameSchema.safeParse(options.water.name).success;
  const failure = importing.errorText && (
    <Banner
      tone="danger"
      title={t('transfer.import.failedTitle')}
      message={importing.errorText}
    />
  );
  const footer = (
    <>
      {!isShort && failure}
      <ButtonRow>
        <Button
          variant={hasNewRecords ? 'secondary' : 'primary'}
          label={t('transfer.import.changeFile')}
          onPress={onChooseFile}
        />
        {hasNewRecords && (
          <Button
            label={t('transfer.import.submit')}
            disabled={!isWaterValid}
            onPress={importing.start}
          />
        )}
      </ButtonRow>
    </>
  );

  return (
    <Screen
      footer={footer}
      aside={isLandscape && map}
      isFooterAside={isShort && hasPositions}>
      {isShort && failure}
      <View style={styles.file}>
        <Icon
          name={fileCount > 1 ? 'file-multiple-outline' : 'file-outline'}
          color="accent"
        />
        <AppText
          variant="heading"
          accessibilityRole="header"
          numberOfLines={2}
          style={styles.fileName}>
          {fileCount > 1 ? t('importFormats.fileCount', {fileCount}) : fileName}
        </AppText>
      </View>
      {!isLandscape && map && <View style={styles.map}>{map}</View>}
      {hasNewRecords ? (
        <ImportFindings plan={preview} options={options} />
      ) : (
        <Banner
          message={t(
            hasDuplicates
              ? 'transfer.import.nothingNew'
              : 'transfer.import.nothingUsable',
          )}
        />
      )}
      <AreaKindChoice
        areas={areas}
        value={options.areaKind}
        onChange={areaKind => updateOptions({areaKind})}
      />
      {hasNewRecords && preview.isDepthUnitAssumed && (
        <Section title={t('transfer.import.unitTitle')}>
          <SegmentedControl<DepthUnit>
            accessibilityLabel={t('transfer.import.unitTitle')}
            options={[
              {value: 'm', label: t('transfer.import.metres')},
              {value: 'ft', label: t('transfer.import.feet')},
            ]}
            value={options.depthUnit}
            onChange={depthUnit => updateOptions({depthUnit})}
          />
          <AppText variant="caption" color="secondaryText" style={styles.hint}>
            {t('transfer.import.unitHint')}
          </AppText>
        </Section>
      )}
      <ImportOmissions plan={preview} />
      <LongRouteChoice
        routes={routes}
        value={options.longRoutes}
        onChange={longRoutes => updateOptions({longRoutes})}
      />
      {hasPositions && (
        <WaterChoice
          preview={preview}
          value={options.water}
          onChange={water => updateOptions({water})}
        />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  file: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  fileName: {flex: 1},
  hint: {marginTop: SPACING.xs},
  map: {
    aspectRatio: MAP_ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: RADIUS,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
  },
}));
