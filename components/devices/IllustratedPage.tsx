import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../stylesheets';
import {AppText} from '../generic/display/AppText';
import {useIsKeyboardVisible} from '../generic/hooks/useIsKeyboardVisible';
import {useLayout} from '../generic/hooks/useLayout';
import {Screen} from '../generic/layout/Screen';
import type {ShapeName} from './artwork/DeviceShape';
import {LakeScene} from './artwork/LakeScene';
import type {LinkState} from './artwork/LinkShape';

const MAX_COLUMN_WIDTH = 480;

interface IllustratedPageProps {
  shape: ShapeName;
  link: LinkState;
  title: string;
  message?: string;
  /** The page's buttons. */
  footer?: ReactNode;
  /** For a page with little content, which sits in the middle of the screen. */
  centered?: boolean;
}

/** A step or a result under the lake scene. In landscape the scene is beside the content. */
export function IllustratedPage({
  shape,
  link,
  title,
  message,
  footer,
  centered = false,
  children,
}: PropsWithChildren<IllustratedPageProps>): ReactElement {
  const {isLandscape, isShort, isTablet} = useLayout();
  // The keyboard leaves no room for the scene above a text field.
  const isSceneHidden = useIsKeyboardVisible() && !isLandscape;
  const align = centered && !isLandscape ? 'center' : 'left';
  return (
    <Screen wide footer={isShort || isTablet ? undefined : footer}>
      <View
        style={[
          isLandscape ? styles.row : styles.column,
          (centered || isTablet) && styles.centered,
          isLandscape && isTablet && styles.tabletRow,
        ]}>
        {!isSceneHidden && (
          <View style={[styles.content, isLandscape && styles.sideScene]}>
            <LakeScene shape={shape} link={link} />
            {isShort && footer}
          </View>
        )}
        <View
          style={[
            styles.content,
            isLandscape && styles.sideContent,
            isLandscape && centered && styles.centered,
          ]}>
          <View style={styles.heading} accessibilityLiveRegion="polite">
            <AppText
              variant={isTablet ? 'title' : 'heading'}
              align={align}
              accessibilityRole="header">
              {title}
            </AppText>
            {message !== undefined && (
              <AppText color="secondaryText" align={align}>
                {message}
              </AppText>
            )}
          </View>
          {children}
          {isTablet && footer}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    alignSelf: 'center',
    gap: SPACING.xl,
  },
  row: {flexDirection: 'row', gap: SPACING.xl},
  tabletRow: {alignItems: 'center', gap: 2 * SPACING.xl},
  centered: {marginVertical: 'auto'},
  sideScene: {flex: 5},
  sideContent: {flex: 6},
  content: {gap: SPACING.lg},
  heading: {gap: SPACING.xs},
});
