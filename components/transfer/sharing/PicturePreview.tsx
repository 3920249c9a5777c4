import {Canvas, Fill} from '@shopify/react-native-skia';
import {memo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createThemedStyles, SPACING, useTheme} from '../../../stylesheets';
import {Icon} from '../../generic/display/Icon';
import {PICTURE_WIDTH_DP} from './createPictureScene';
import {MapPicture, type Picture} from './MapPicture';

/** Dims the preview to red, which keeps night vision. */
const NIGHT_TINT = '#A83A26';

/** Fits the picture into its parent. */
export const PicturePreview = memo(function PicturePreview({
  picture,
}: {
  picture: Picture | null;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const isNight = useTheme().name === 'night';
  const [frame, setFrame] = useState({width: 0, height: 0});
  const heightDp = picture?.scene.heightDp ?? PICTURE_WIDTH_DP;
  const scale = Math.min(
    frame.width / PICTURE_WIDTH_DP,
    frame.height / heightDp,
  );
  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={t('sharing.picture.preview')}
      style={styles.background}>
      <View
        style={styles.frame}
        onLayout={event => setFrame(event.nativeEvent.layout)}>
        {picture && scale > 0 ? (
          <Canvas
            colorSpace="srgb"
            style={{width: PICTURE_WIDTH_DP * scale, height: heightDp * scale}}>
            <MapPicture {...picture} scale={scale} />
            {isNight && (
              <>
                {/* Without desaturation, the tint turns every blue black. */}
                <Fill color="black" blendMode="saturation" />
                <Fill color={NIGHT_TINT} blendMode="multiply" />
              </>
            )}
          </Canvas>
        ) : (
          <Icon name="map-outline" size={48} color="secondaryText" />
        )}
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  background: {flex: 1, padding: SPACING.md, backgroundColor: colors.surface},
  frame: {flex: 1, alignItems: 'center', justifyContent: 'center'},
}));
