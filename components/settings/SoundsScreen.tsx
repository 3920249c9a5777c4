import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {IDLE_TIMEOUT_MINUTES} from '../../models/background';
import {ALARM_NAMES, CUE_NAMES, type SoundName} from '../../models/sound';
import {fromDepthUnit} from '../../models/units';
import {useRequestPermission} from '../alerts/useRequestPermission';
import {StepperRow} from '../devices/outputs/StepperRow';
import {Icon, type IconName} from '../generic/display/Icon';
import {SwitchRow} from '../generic/forms/SwitchRow';
import {useFormatter} from '../generic/hooks/useFormatter';
import {useServices} from '../generic/hooks/useServices';
import {Columns} from '../generic/layout/Columns';
import {ListRow} from '../generic/layout/ListRow';
import {Screen} from '../generic/layout/Screen';
import {Section} from '../generic/layout/Section';
import {Banner} from '../generic/states/Banner';

const SOUND_ICONS: Record<SoundName, IconName> = {
  linkLost: 'link-off',
  stuck: 'anchor',
  failsafe: 'lifebuoy',
  lowBattery: 'battery-alert-variant-outline',
  shallow: 'waves-arrow-up',
  warning: 'alert-outline',
  arrival: 'flag-checkered',
  release: 'tray-arrow-down',
  fish: 'fish',
};
const DEPTH_STEPS = {m: 0.5, ft: 1};
const DEPTH_STEP_RANGE = {min: 1, max: 20};

export function SoundsScreen(): ReactElement {
  const {t} = useTranslation();
  const {adapters, settings} = useServices();
  const {depthAlarm, fishAlarm, tripSounds} = useStore(settings.store);
  return (
    <Screen wide>
      <NotificationBanner />
      <Columns>
        <>
          <Section title={t('background.settings.optional')}>
            <SwitchRow
              icon={SOUND_ICONS.shallow}
              title={t('background.settings.depthAlarm')}
              subtitle={t('background.settings.depthAlarmHint')}
              value={depthAlarm}
              onChange={value => settings.update({depthAlarm: value})}
            />
            {depthAlarm && <DepthLimitRow />}
            <SwitchRow
              icon={SOUND_ICONS.fish}
              title={t('background.settings.fishAlarm')}
              subtitle={t('background.settings.fishAlarmHint')}
              value={fishAlarm}
              onChange={value => settings.update({fishAlarm: value})}
            />
            <SwitchRow
              icon={SOUND_ICONS.arrival}
              title={t('background.settings.tripSounds')}
              subtitle={t('background.settings.tripSoundsHint')}
              value={tripSounds}
              onChange={value => settings.update({tripSounds: value})}
            />
          </Section>
          <BackgroundBanner />
          <Banner
            icon="volume-high"
            message={t(`background.settings.volume.${adapters.sound.volume}`)}
          />
        </>
        <>
          <SoundSection
            title={t('background.settings.alarms')}
            names={ALARM_NAMES}
          />
          <SoundSection
            title={t('background.settings.cues')}
            names={CUE_NAMES}
          />
        </>
      </Columns>
    </Screen>
  );
}

function NotificationBanner(): ReactElement | null {
  const {t} = useTranslation();
  const {isGranted} = useStore(useServices().notificationPermission.store);
  const requestPermission = useRequestPermission();
  return isGranted ? null : (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      message={t('background.settings.notificationsOff')}
      action={{
        label: t('background.offer.allow'),
        onPress: () => requestPermission('notifications'),
      }}
    />
  );
}

function BackgroundBanner(): ReactElement {
  const {t} = useTranslation();
  const {restriction} = useStore(useServices().background.store);
  const requestPermission = useRequestPermission();
  const allowLocation = {
    label: t('background.allowLocation'),
    onPress: () => requestPermission('location'),
  };
  return (
    <Banner
      tone={restriction ? 'warning' : 'accent'}
      icon="cellphone-lock"
      title={t('background.settings.background')}
      message={
        restriction
          ? t(`background.restrictions.${restriction}`)
          : t('background.settings.backgroundHint', {
              minutes: IDLE_TIMEOUT_MINUTES,
            })
      }
      action={restriction === 'noLocation' ? allowLocation : undefined}
    />
  );
}

function DepthLimitRow(): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {settings} = useServices();
  const {depthAlarmM, depthUnit} = useStore(settings.store);
  const stepM = fromDepthUnit(DEPTH_STEPS[depthUnit], depthUnit);
  return (
    <StepperRow
      icon="ruler"
      name={t('background.settings.depthLimit')}
      valueText={formatter.formatDepth(depthAlarmM)}
      value={Math.round(depthAlarmM / stepM)}
      range={DEPTH_STEP_RANGE}
      decreaseLabel={t('background.settings.shallower')}
      increaseLabel={t('background.settings.deeper')}
      onChange={stepCount => settings.update({depthAlarmM: stepCount * stepM})}
    />
  );
}

interface SoundSectionProps {
  title: string;
  names: readonly SoundName[];
}

function SoundSection({title, names}: SoundSectionProps): ReactElement {
  const {t} = useTranslation();
  const {sounds} = useServices();
  return (
    <Section title={title}>
      {names.map(name => (
        <ListRow
          key={name}
          icon={SOUND_ICONS[name]}
          title={t(`background.sounds.${name}`)}
          accessibilityLabel={t('background.settings.play', {
            name: t(`background.sounds.${name}`),
          })}
          trailing={<Icon name="play-circle-outline" color="accent" />}
          onPress={() => sounds.playOnce(name)}
        />
      ))}
    </Section>
  );
}
