import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../generic/buttons/Button';
import {PRESET_SHAPES} from '../artwork/deviceShapes';
import {IllustratedPage} from '../IllustratedPage';
import type {ConnectScreenProps} from './navigation';
import {NumberedList} from './NumberedList';

const PRESET_TIPS = ['firstTip', 'secondTip', 'thirdTip'] as const;

export function HelpScreen({
  navigation,
  route,
}: ConnectScreenProps<'Help'>): ReactElement {
  const {t} = useTranslation();
  const {presetId, endpointType} = route.params;
  return (
    <IllustratedPage
      shape={PRESET_SHAPES[presetId]}
      link="searching"
      title={t('devices.flow.helpTitle')}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}>
      <NumberedList
        items={[
          ...PRESET_TIPS.map(tip => t(`devices.presets.${presetId}.${tip}`)),
          ...(endpointType === 'ble' ? [] : [t('devices.flow.wifiTip')]),
        ]}
      />
    </IllustratedPage>
  );
}
