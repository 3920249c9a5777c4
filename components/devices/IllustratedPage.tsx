import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../stylesheets';
import {AppText} from '../generic/AppText';
import {Screen} from '../generic/Screen';
import {useLayout} from '../generic/useLayout';
import type {ShapeName} from './artwork/DeviceShape';
import {LakeScene} from './artwork/LakeScene';
import type {LinkState} from './artwork/LinkShape';
import {useIsKeyboardVisible} from './useIsKeyboardVisible';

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

/** A step or a result under the lake scene. Where height is scarce, the scene and the buttons are beside the content. */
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
  const isSideBySide = isShort || (isLandscape && !centered);
  // The keyboard leaves no room for the scene above a text field.
  const isSceneHidden = useIsKeyboardVisible() && !isSideBySide;
  const align = centered && !isSideBySide ? 'center' : 'left';
  return (
    <Screen footer={isSideBySide || isTablet ? undefined : footer}>
      <View
        style={[
          isSideBySide ? styles.row : styles.column,
          (centered || isTablet) && styles.centered,
        ]}>
        {!isSceneHidden && (
          <View style={isSideBySide && styles.sideScene}>
            <LakeScene shape={shape} link={link} />
            {isSideBySide && footer}
          </View>
        )}
        <View
          style={[
            styles.content,
            isSideBySide && styles.sideContent,
            isSideBySide && centered && styles.centered,
          ]}>
          <View style={styles.heading} accessibilityLiveRegion="polite">
            <AppText variant="heading" align={align} accessibilityRole="header">
              {title}
            </AppText>
            {message !== undefined && (
              <AppText color="secondaryText" align={align}>
                {message}
              </AppText>
            )}
          </View>
          {children}
          {isTablet && !isSideBySide && footer}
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
  centered: {marginVertical: 'auto'},
  sideScene: {flex: 5, gap: SPACING.lg},
  sideContent: {flex: 6},
  content: {gap: SPACING.lg},
  heading: {gap: SPACING.xs},
});
