import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {DeviceKind} from '../../models/device';
import {SPACING} from '../../stylesheets';
import {Section} from '../generic/Section';
import {useLayout} from '../generic/useLayout';

interface KindSectionsProps {
  kinds: readonly DeviceKind[];
  renderRows(kind: DeviceKind): ReactNode;
}

/** Boats and sonar under their headings, side by side in landscape. */
export function KindSections({
  kinds,
  renderRows,
}: KindSectionsProps): ReactElement {
  const {t} = useTranslation();
  const {isLandscape} = useLayout();
  return (
    <View style={isLandscape ? styles.row : styles.column}>
      {kinds.map(kind => (
        <View key={kind} style={isLandscape && styles.cell}>
          <Section title={t(`devices.kindGroups.${kind}`)}>
            {renderRows(kind)}
          </Section>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {gap: SPACING.lg},
  row: {flexDirection: 'row', gap: SPACING.xl},
  cell: {flex: 1},
});
