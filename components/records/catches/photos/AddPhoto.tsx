import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {CameraDeniedError, type PhotoSource} from '../../../../adapters/photos';
import {SPACING} from '../../../../stylesheets';
import {Button} from '../../../generic/buttons/Button';
import {ButtonRow} from '../../../generic/buttons/ButtonRow';
import {useServices} from '../../../generic/hooks/useServices';
import {ScrollIntoView} from '../../../generic/layout/ScrollIntoView';
import {Banner} from '../../../generic/states/Banner';

const SOURCES = [
  {source: 'camera', icon: 'camera-outline'},
  {source: 'library', icon: 'image-outline'},
] as const;

/** The buttons that add a photo to a catch, and what went wrong. A photo that could not be saved is kept for a retry. */
export function AddPhoto({catchId}: {catchId: string}): ReactElement {
  const {t} = useTranslation();
  const {adapters, photoLibrary} = useServices();
  const save = useMutation({
    mutationFn: (jpeg: Uint8Array) => photoLibrary.add(catchId, jpeg),
  });
  const pick = useMutation({
    mutationFn: (source: PhotoSource) => photoLibrary.pick(source),
    onSuccess: jpeg => jpeg && save.mutate(jpeg),
  });
  const isDenied = pick.error instanceof CameraDeniedError;
  const openSettings = (): void => {
    pick.reset();
    adapters.systemSettings.openAppSettings();
  };
  return (
    <>
      {(pick.isError || save.isError) && (
        <ScrollIntoView style={styles.failures}>
          {isDenied && (
            <Banner
              tone="warning"
              icon="camera-off-outline"
              title={t('catches.photos.deniedTitle')}
              message={t('catches.photos.deniedMessage')}
              action={{label: t('common.openSettings'), onPress: openSettings}}
            />
          )}
          {pick.isError && !isDenied && (
            <Banner tone="danger" message={t('catches.photos.pickFailed')} />
          )}
          {save.isError && (
            <Banner
              tone="danger"
              message={t('common.saveFailed')}
              action={{
                label: t('common.retry'),
                onPress: () => save.mutate(save.variables),
              }}
            />
          )}
        </ScrollIntoView>
      )}
      <ButtonRow>
        {SOURCES.map(({source, icon}) => (
          <Button
            key={source}
            variant="secondary"
            icon={icon}
            label={t(`catches.photos.${source}`)}
            loading={
              (pick.isPending || save.isPending) && pick.variables === source
            }
            onPress={() => pick.mutate(source)}
          />
        ))}
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({failures: {gap: SPACING.lg}});
