import {groups} from 'd3-array';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {MAX_NAME_LENGTH, MAX_NOTES_LENGTH} from '../../models/spot';
import type {ImportPreview} from '../../services/transfer/import/ImportService';
import {
  MAX_EXAMPLE_COUNT,
  type ItemGroup,
} from '../../services/transfer/import/SkipLog';
import {SPACING} from '../../stylesheets';
import {AppText} from '../generic/display/AppText';
import {Icon, type IconName} from '../generic/display/Icon';
import {Section} from '../generic/layout/Section';
import {getRefusalText, getSkippedText} from './transferText';

/** What an import would leave out or shorten, and why. */
export function ImportOmissions({plan}: {plan: ImportPreview}): ReactElement {
  const {t} = useTranslation();
  const refusals = groups(plan.refusedFiles, file =>
    getRefusalText(t, file.refusal),
  );
  return (
    <>
      {refusals.length + plan.skipped.length > 0 && (
        <Section title={t('transfer.import.skippedTitle')}>
          {refusals.map(([text, files]) => (
            <OmissionRow
              key={text}
              icon="file-alert-outline"
              text={text}
              group={{
                count: files.length,
                lines: [],
                names: files.slice(0, MAX_EXAMPLE_COUNT).map(file => file.name),
              }}
            />
          ))}
          {plan.skipped.map(group => (
            <OmissionRow
              key={group.reason}
              icon="minus-circle-outline"
              text={getSkippedText(t, group)}
              group={group}
            />
          ))}
        </Section>
      )}
      {plan.textChanges.length > 0 && (
        <Section title={t('transfer.import.changesTitle')}>
          {plan.textChanges.map(group => (
            <OmissionRow
              key={group.reason}
              icon="content-cut"
              text={t(`transfer.textChanges.${group.reason}`, {
                count: group.count,
                maxName: MAX_NAME_LENGTH,
                maxNotes: MAX_NOTES_LENGTH,
              })}
              group={group}
            />
          ))}
        </Section>
      )}
    </>
  );
}

interface OmissionRowProps {
  icon: IconName;
  text: string;
  group: Omit<ItemGroup<string>, 'reason'>;
}

function OmissionRow({icon, text, group}: OmissionRowProps): ReactElement {
  const {t} = useTranslation();
  const {count, lines, names} = group;
  const examples = [...lines, ...names];
  const list = [...examples, ...(count > examples.length ? ['…'] : [])].join(
    ', ',
  );
  return (
    <View style={styles.row}>
      <Icon name={icon} size={20} color="warning" />
      <View style={styles.text}>
        <AppText>{text}</AppText>
        {examples.length > 0 && (
          <AppText variant="caption" color="secondaryText" numberOfLines={2}>
            {lines.length > 0
              ? t('transfer.import.lines', {count, lines: list})
              : list}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: {flex: 1},
});
