import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {AppText} from '../generic/AppText';
import {Button} from '../generic/Button';
import {ButtonRow} from '../generic/ButtonRow';
import {Sheet} from '../generic/Sheet';
import {useFormat} from '../generic/useFormat';
import {useServices} from '../generic/useServices';

/** Opens when the boat connects far from Home. */
export function HomeConfirmationSheet(): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const {home} = useServices();
  const distanceM = useStore(home.store, state => state.unconfirmedDistanceM);
  return (
    <Sheet
      visible={distanceM !== null}
      title={t('autopilot.home.title')}
      onClose={() => home.confirm()}>
      <AppText color="secondaryText">
        {t('autopilot.home.message', {distance: format.distance(distanceM)})}
      </AppText>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('autopilot.home.keep')}
          onPress={() => home.confirm()}
        />
        <Button
          label={t('autopilot.home.move')}
          onPress={() => home.moveToBoat()}
        />
      </ButtonRow>
    </Sheet>
  );
}
