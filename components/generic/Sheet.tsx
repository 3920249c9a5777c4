import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Modal, Portal} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createThemedStyles, RADIUS, SPACING} from '../../stylesheets';
import {AppText} from './AppText';
import {RoundButton} from './RoundButton';

const MAX_SHEET_WIDTH = 560;
const CLEAR_BACKDROP_THEME = {colors: {backdrop: 'transparent'}};

interface SheetProps {
  visible: boolean;
  title: string;
  onClose(): void;
  /** Leaves the picture behind it undimmed and at least half visible. */
  low?: boolean;
}

/**
 * A bottom sheet that closes on Back and never covers the autopilot bar.
 * Keep a text field's state in a component inside it: Paper's Portal passes props on one render late, which moves the caret.
 */
export function Sheet({
  visible,
  title,
  onClose,
  low = false,
  children,
}: PropsWithChildren<SheetProps>): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (!visible) {
    return null;
  }
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.cancel')}
        theme={low ? CLEAR_BACKDROP_THEME : undefined}
        style={styles.container}
        contentContainerStyle={[styles.sheet, low && styles.lowSheet]}>
        <View style={styles.header}>
          <AppText
            variant="heading"
            accessibilityRole="header"
            style={styles.title}>
            {title}
          </AppText>
          <RoundButton
            icon="close"
            variant="plain"
            color="secondaryText"
            accessibilityLabel={t('common.close')}
            onPress={onClose}
          />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            {paddingBottom: SPACING.lg + insets.bottom},
          ]}>
          {children}
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  container: {justifyContent: 'flex-end', marginBottom: 0},
  sheet: {
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    maxHeight: '94%',
    alignSelf: 'center',
    backgroundColor: colors.background,
    borderTopLeftRadius: 2 * RADIUS,
    borderTopRightRadius: 2 * RADIUS,
    borderWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: 0,
    borderColor: colors.separator,
  },
  lowSheet: {maxHeight: '50%'},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingTop: SPACING.sm,
  },
  title: {flex: 1},
  content: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
  },
}));
