import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../../stylesheets';
import {Button} from '../../generic/buttons/Button';
import {AppText} from '../../generic/display/AppText';
import type {ListedKind} from '../../navigation';

interface RecordListFooterProps {
  kind: ListedKind;
  totalCount: number;
  isComparing: boolean;
  onToggleComparing(): void;
  onCreateWater(): void;
}

/** The total, and the action that belongs to the kind of record. */
export function RecordListFooter({
  kind,
  totalCount,
  isComparing,
  onToggleComparing,
  onCreateWater,
}: RecordListFooterProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.footer}>
      <AppText variant="label" color="secondaryText" style={styles.total}>
        {isComparing
          ? t('records.scan.compareHint')
          : t(`records.totals.${kind}`, {count: totalCount})}
      </AppText>
      {kind === 'scans' && (totalCount > 1 || isComparing) && (
        <Button
          variant="secondary"
          icon={isComparing ? 'close' : 'compare-horizontal'}
          label={t(isComparing ? 'common.cancel' : 'records.scan.compare')}
          onPress={onToggleComparing}
        />
      )}
      {kind === 'waters' && (
        <Button
          variant="secondary"
          icon="plus"
          label={t('records.waters.create')}
          onPress={onCreateWater}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  total: {flex: 1},
});
