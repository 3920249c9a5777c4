import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Settings} from '../../models/settings';
import type {IconName} from '../generic/display/Icon';
import {ChoiceRow} from '../generic/forms/ChoiceRow';
import {useServices} from '../generic/hooks/useServices';
import {useSettings} from '../generic/hooks/useSettings';
import {Sheet} from '../generic/overlays/Sheet';

const LAYOUTS: {layout: Settings['liveLayout']; icon: IconName}[] = [
  {layout: 'sonarAndBoat', icon: 'gamepad-circle-outline'},
  {layout: 'sonar', icon: 'fullscreen'},
  {layout: 'sonarAndMap', icon: 'map-outline'},
];

interface LiveLayoutSheetProps {
  visible: boolean;
  onClose(): void;
}

export function LiveLayoutSheet({
  visible,
  onClose,
}: LiveLayoutSheetProps): ReactElement {
  const {t} = useTranslation();
  const {settings} = useServices();
  const liveLayout = useSettings(state => state.liveLayout);
  return (
    <Sheet visible={visible} title={t('live.view.title')} onClose={onClose}>
      <View accessibilityRole="radiogroup">
        {LAYOUTS.map(({layout, icon}) => (
          <ChoiceRow
            key={layout}
            icon={icon}
            title={t(`live.view.${layout}`)}
            selected={layout === liveLayout}
            onPress={() => {
              onClose();
              settings.update({liveLayout: layout});
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
