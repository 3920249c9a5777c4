import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useState,
} from 'react';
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
const COMPACT_SCENE_HEIGHT = 132;
/** A lower pane, which includes its padding, crops the device out of the scene. */
const MIN_SCENE_PANE_HEIGHT = 112;

/** Takes the height that the buttons leave, and stays empty if that is too little. */
function ScenePane({children}: PropsWithChildren): ReactElement {
  const [height, setHeight] = useState(Infinity);
  return (
    <View
      style={styles.aside}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      {height >= MIN_SCENE_PANE_HEIGHT && children}
    </View>
  );
}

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
  const {isLandscape, isShort, isTablet, isTall} = useLayout();
  // The keyboard leaves no room for the scene above a text field.
  const isSceneHidden = useIsKeyboardVisible() && !isLandscape;
  const align = centered && !isLandscape ? 'center' : 'left';
  const isRow = isLandscape && isTablet;
  const scene = <LakeScene shape={shape} link={link} />;
  return (
    <Screen
      wide
      footer={!isTablet && footer}
      aside={isShort && <ScenePane>{scene}</ScenePane>}
      isFooterAside={isShort}>
      <View
        style={[
          isRow ? styles.row : styles.column,
          (centered || isTablet) && styles.centered,
        ]}>
        {!isShort && !isSceneHidden && (
          <View
            style={isRow ? styles.sideScene : !isTall && styles.compactScene}>
            {scene}
          </View>
        )}
        <View style={[styles.content, isRow && styles.sideContent]}>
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
  row: {flexDirection: 'row', alignItems: 'center', gap: 2 * SPACING.xl},
  aside: {flex: 1, justifyContent: 'center', padding: SPACING.lg},
  compactScene: {height: COMPACT_SCENE_HEIGHT},
  centered: {marginVertical: 'auto'},
  sideScene: {flex: 5},
  sideContent: {flex: 6},
  content: {gap: SPACING.lg},
  heading: {gap: SPACING.xs},
});
