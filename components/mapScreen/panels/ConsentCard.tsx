import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../generic/buttons/Button';
import {ButtonRow} from '../../generic/buttons/ButtonRow';
import {useServices} from '../../generic/hooks/useServices';
import {PanelCard} from './PanelCard';
import {PanelText} from './PanelText';

export function ConsentCard(): ReactElement {
  const {t} = useTranslation();
  const {settings} = useServices();
  return (
    <PanelCard title={t('map.consent.title')}>
      <PanelText>{t('map.consent.message')}</PanelText>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('map.consent.decline')}
          onPress={() => settings.update({onlineMap: 'declined'})}
        />
        <Button
          label={t('map.consent.allow')}
          onPress={() => settings.update({onlineMap: 'allowed'})}
        />
      </ButtonRow>
    </PanelCard>
  );
}
