import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ChoiceRow} from '../generic/forms/ChoiceRow';
import {useServices} from '../generic/hooks/useServices';
import {useSettings} from '../generic/hooks/useSettings';
import {Sheet} from '../generic/overlays/Sheet';
import {useIsSonarShown} from './useLiveLayout';

const SONAR_OPTIONS = [
  {name: 'sonarAndBoat', icon: 'gamepad-circle-outline'},
  {name: 'mapAndBoat', icon: 'navigation-variant-outline'},
  {name: 'sonar', icon: 'fullscreen'},
  {name: 'sonarAndMap', icon: 'map-outline'},
] as const;
const BOAT_OPTIONS = [
  {name: 'boat', icon: 'compass-outline'},
  SONAR_OPTIONS[1],
] as const;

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
  const hasSonar = useIsSonarShown();
  // Without a sonar, each of its layouts shows the compass.
  const selectedName =
    hasSonar || liveLayout === 'mapAndBoat' ? liveLayout : 'boat';
  return (
    <Sheet visible={visible} title={t('live.view.title')} onClose={onClose}>
      <View accessibilityRole="radiogroup">
        {(hasSonar ? SONAR_OPTIONS : BOAT_OPTIONS).map(({name, icon}) => (
          <ChoiceRow
            key={name}
            icon={icon}
            title={t(`live.view.${name}`)}
            selected={name === selectedName}
            onPress={() => {
              onClose();
              settings.update({
                liveLayout: name === 'boat' ? 'sonarAndBoat' : name,
              });
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
