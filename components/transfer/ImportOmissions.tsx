import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {MAX_NAME_LENGTH, MAX_NOTES_LENGTH} from '../../models/spot';
import type {ImportPlan} from '../../services/transfer/import/planImport';
import type {ItemGroup} from '../../services/transfer/import/SkipLog';
import {SPACING} from '../../stylesheets';
import {AppText} from '../generic/display/AppText';
import {Icon, type IconName} from '../generic/display/Icon';
import {Section} from '../generic/layout/Section';
import {getSkippedText} from './transferText';

/** What an import would leave out or shorten, and why. */
export function ImportOmissions({plan}: {plan: ImportPlan}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      {plan.skipped.length > 0 && (
        <Section title={t('transfer.import.skippedTitle')}>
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
  group: ItemGroup<string>;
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
