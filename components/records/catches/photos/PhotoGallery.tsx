import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Touchable} from '../../../generic/buttons/Touchable';
import {PhotoImage} from './PhotoImage';
import {usePhotos} from './usePhotos';

const THUMBNAIL_HEIGHT = 84;
const GAP = 2;

/** The first photo large, and the others in rows below it. Null without a photo. */
export function PhotoGallery({
  catchId,
}: {
  catchId: string;
}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const photos = usePhotos(catchId) ?? [];
  if (photos.length === 0) {
    return null;
  }
  return (
    <View style={styles.gallery}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          accessibilityLabel={t('catches.photos.position', {
            number: index + 1,
            total: photos.length,
          })}
          onPress={() => navigation.navigate('Photos', {catchId, index})}
          style={index === 0 ? styles.cover : styles.thumbnail}>
          <PhotoImage photo={photo} style={styles.image} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: {flexDirection: 'row', flexWrap: 'wrap', gap: GAP},
  cover: {width: '100%', aspectRatio: 3 / 2},
  thumbnail: {flexGrow: 1, flexBasis: '30%', height: THUMBNAIL_HEIGHT},
  image: {flex: 1},
});
