import {skipToken, useQuery} from '@tanstack/react-query';
import {type ReactElement, useState} from 'react';
import {
  Image,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import type {Photo} from '../../../../models/photo';
import {createThemedStyles, useTheme} from '../../../../stylesheets';
import {Icon} from '../../../generic/display/Icon';
import {useServices} from '../../../generic/hooks/useServices';

const NIGHT_PHOTO_OPACITY = 0.28;

interface PhotoImageProps {
  /** Without one, a fish symbol takes its place. */
  photo: Photo | undefined;
  resizeMode?: 'cover' | 'contain';
  iconSize?: number;
  style: StyleProp<ViewStyle>;
}

/** The night theme dims it to dark red. A file that cannot be shown gets a symbol. */
export function PhotoImage({
  photo,
  resizeMode = 'cover',
  iconSize,
  style,
}: PhotoImageProps): ReactElement {
  const styles = useStyles();
  const {colors, name: themeName} = useTheme();
  const isNight = themeName === 'night';
  const {photos} = useServices().adapters;
  const {data: uri, isError} = useQuery({
    queryKey: ['photoUri', photo?.filePath],
    queryFn: photo ? () => photos.getUri(photo.filePath) : skipToken,
  });
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const hasFailed = isError || uri === failedUri;
  return (
    <View style={[styles.frame, style]}>
      {!photo && <Icon name="fish" size={iconSize} color="accent" />}
      {hasFailed && (
        <Icon name="image-off-outline" size={iconSize} color="secondaryText" />
      )}
      {uri !== undefined && !hasFailed && (
        <>
          {/* A tinted copy leaves the letterbox black. It lies below, so the photo is dim whichever loads first. */}
          {isNight && (
            <Image
              source={{uri}}
              resizeMode={resizeMode}
              tintColor={colors.separator}
              style={StyleSheet.absoluteFill}
            />
          )}
          <Image
            source={{uri}}
            resizeMode={resizeMode}
            onError={() => setFailedUri(uri)}
            style={[StyleSheet.absoluteFill, isNight && styles.nightPhoto]}
          />
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  nightPhoto: {opacity: NIGHT_PHOTO_OPACITY},
}));
