import {useMutation} from '@tanstack/react-query';
import {type ReactElement, useLayoutEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {clamp} from '../../../../models/math';
import type {Photo} from '../../../../models/photo';
import {sharePhoto} from '../../../../services/transfer/sharePhoto';
import {
  createThemedStyles,
  InstrumentTheme,
  SPACING,
} from '../../../../stylesheets';
import {RoundButton} from '../../../generic/buttons/RoundButton';
import {useLayout} from '../../../generic/hooks/useLayout';
import {useSaveChange} from '../../../generic/hooks/useSaveChange';
import {useServices} from '../../../generic/hooks/useServices';
import {useConfirm} from '../../../generic/overlays/useConfirm';
import {useToast} from '../../../generic/overlays/useToast';
import type {RootScreenProps} from '../../../navigation';
import {PhotoImage} from './PhotoImage';
import {usePhotos} from './usePhotos';

/** A catch's photos at full size, in a pager. */
export function PhotosScreen(props: RootScreenProps<'Photos'>): ReactElement {
  return (
    <InstrumentTheme>
      <PhotoPager {...props} />
    </InstrumentTheme>
  );
}

function PhotoPager({
  navigation,
  route: {params},
}: RootScreenProps<'Photos'>): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const services = useServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const saveChange = useSaveChange(t('records.deleteFailed'));
  const insets = useSafeAreaInsets();
  const {width} = useLayout();
  const pager = useRef<FlatList<Photo>>(null);
  const photos = usePhotos(params.catchId) ?? [];
  const [pageIndex, setPageIndex] = useState(params.index);
  const [pageHeight, setPageHeight] = useState(0);
  const total = photos.length;
  const index = clamp(pageIndex, 0, total - 1);

  useLayoutEffect(() => {
    if (total > 0) {
      navigation.setOptions({
        title: t('catches.photos.position', {number: index + 1, total}),
      });
    }
  }, [index, navigation, t, total]);

  const share = useMutation({
    mutationFn: () => sharePhoto(services, photos[index]),
    onError: () => showToast(t('catches.photos.shareFailed')),
  });
  const deletePhoto = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('catches.photos.deleteTitle'),
      message: t('catches.photos.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) {
      saveChange(async () => {
        await services.photoLibrary.remove(photos[index]);
        if (total === 1) {
          navigation.goBack();
        }
      });
    }
  };
  const showPage = (nextIndex: number): void =>
    pager.current?.scrollToIndex({index: nextIndex});

  if (total === 0) {
    return null;
  }
  return (
    <View style={[styles.screen, {paddingBottom: insets.bottom}]}>
      <FlatList
        // A rotation or a deletion moves every page.
        key={`${width}-${total}`}
        ref={pager}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={photos}
        initialScrollIndex={index}
        getItemLayout={(_, itemIndex) => ({
          index: itemIndex,
          length: width,
          offset: width * itemIndex,
        })}
        onLayout={({nativeEvent}) => setPageHeight(nativeEvent.layout.height)}
        onScroll={({nativeEvent}) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        renderItem={({item}) => (
          <PhotoImage
            photo={item}
            resizeMode="contain"
            style={[styles.page, {width, height: pageHeight}]}
          />
        )}
        style={styles.pager}
      />
      <View style={styles.buttons}>
        <RoundButton
          icon="chevron-left"
          variant="plain"
          accessibilityLabel={t('catches.photos.previous')}
          disabled={index === 0}
          onPress={() => showPage(index - 1)}
        />
        <RoundButton
          icon="share-variant-outline"
          variant="plain"
          color="accent"
          accessibilityLabel={t('catches.photos.share')}
          disabled={share.isPending}
          onPress={share.mutate}
        />
        <RoundButton
          icon="trash-can-outline"
          variant="plain"
          color="danger"
          accessibilityLabel={t('catches.photos.delete')}
          onPress={deletePhoto}
        />
        <RoundButton
          icon="chevron-right"
          variant="plain"
          accessibilityLabel={t('catches.photos.next')}
          disabled={index === total - 1}
          onPress={() => showPage(index + 1)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  pager: {flex: 1},
  page: {backgroundColor: colors.background},
  buttons: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.xxl,
    paddingVertical: SPACING.xs,
  },
}));
