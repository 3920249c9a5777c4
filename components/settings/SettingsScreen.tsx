import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';

import {getThemeChanges} from '../../models/settings';
import type {Settings} from '../../models/settings';
import type {IconName} from '../generic/display/Icon';
import {type Option, SegmentedControl} from '../generic/forms/SegmentedControl';
import {SwitchRow} from '../generic/forms/SwitchRow';
import {useServices} from '../generic/hooks/useServices';
import {useSettings} from '../generic/hooks/useSettings';
import {Columns} from '../generic/layout/Columns';
import {ListRow} from '../generic/layout/ListRow';
import {Screen} from '../generic/layout/Screen';
import {Section} from '../generic/layout/Section';
import type {SettingsScreenProps} from '../navigation';
import {DeleteAllDataRow} from '../transfer/DeleteAllDataRow';
import {WrapLengthRow} from './WrapLengthRow';

export function SettingsScreen({
  navigation,
}: SettingsScreenProps<'SettingsOverview'>): ReactElement {
  const {t} = useTranslation();
  const {settings, adapters} = useServices();
  const {sonarMode, keepAwake, theme, onlineMap} = useStore(settings.store);
  const hasOnlineMap = adapters.onlineMap !== null;
  return (
    <Screen wide title={t('settings.title')}>
      <Columns>
        <>
          <Section title={t('settings.onTheWater')}>
            <SwitchRow
              icon="radar"
              title={t('settings.sonarMode')}
              subtitle={t('settings.sonarModeHint')}
              value={sonarMode}
              onChange={value => settings.update({sonarMode: value})}
            />
            <SwitchRow
              icon="cellphone"
              title={t('settings.keepAwake')}
              subtitle={t('settings.keepAwakeHint')}
              value={keepAwake}
              onChange={value => settings.update({keepAwake: value})}
            />
            <ListRow
              icon="bell-ring-outline"
              title={t('background.settings.title')}
              onPress={() => navigation.navigate('Sounds')}
            />
            <OptionRow
              name="joystickSide"
              icon="gamepad-circle-outline"
              title={t('settings.joystickSide')}
              options={[
                {value: 'left', label: t('settings.sides.left')},
                {value: 'right', label: t('settings.sides.right')},
              ]}
            />
          </Section>
          <Section title={t('settings.units')}>
            <OptionRow
              name="depthUnit"
              icon="ruler"
              title={t('settings.depthUnit')}
              options={[
                {value: 'm', label: 'm'},
                {value: 'ft', label: 'ft'},
              ]}
            />
            <OptionRow
              name="distanceUnit"
              icon="map-marker-distance"
              title={t('casting.settings.distance')}
              options={[
                {value: 'm', label: 'm'},
                {value: 'yd', label: 'yd'},
              ]}
            />
            <OptionRow
              name="speedUnit"
              icon="speedometer"
              title={t('casting.settings.speed')}
              options={[
                {value: 'km/h', label: 'km/h'},
                {value: 'mph', label: 'mph'},
              ]}
            />
            <WrapLengthRow />
            <OptionRow
              name="weightUnit"
              icon="weight"
              title={t('catches.weight')}
              options={[
                {value: 'kg', label: 'kg'},
                {value: 'lb', label: 'lb oz'},
              ]}
            />
            <OptionRow
              name="tempUnit"
              icon="thermometer"
              title={t('settings.tempUnit')}
              options={[
                {value: 'C', label: '°C'},
                {value: 'F', label: '°F'},
              ]}
            />
            <OptionRow
              name="batteryUnit"
              icon="battery-70"
              title={t('settings.batteryUnit')}
              options={[
                {value: '%', label: t('settings.batteryUnits.percent')},
                {value: 'V', label: t('settings.batteryUnits.volts')},
              ]}
            />
          </Section>
        </>
        <>
          <Section title={t('settings.theme')}>
            <SegmentedControl
              accessibilityLabel={t('settings.theme')}
              options={[
                {
                  value: 'system',
                  icon: 'theme-light-dark',
                  label: t('settings.themes.system'),
                },
                {
                  value: 'light',
                  icon: 'white-balance-sunny',
                  label: t('settings.themes.light'),
                },
                {
                  value: 'dark',
                  icon: 'circle-half-full',
                  label: t('settings.themes.dark'),
                },
                {
                  value: 'night',
                  icon: 'weather-night',
                  label: t('settings.themes.night'),
                },
              ]}
              value={theme}
              onChange={value =>
                settings.update(
                  getThemeChanges(settings.store.getState(), value),
                )
              }
            />
          </Section>
          <Section title={t('settings.data')}>
            <SwitchRow
              icon="earth"
              title={t('settings.onlineMap')}
              subtitle={t(
                hasOnlineMap
                  ? 'settings.onlineMapHint'
                  : 'settings.onlineMapUnavailable',
              )}
              disabled={!hasOnlineMap}
              value={hasOnlineMap && onlineMap === 'allowed'}
              onChange={isAllowed =>
                settings.update({onlineMap: isAllowed ? 'allowed' : 'declined'})
              }
            />
            <ListRow
              icon="backup-restore"
              title={t('settings.backup')}
              onPress={() => navigation.navigate('Backup')}
            />
            <ListRow
              icon="tray-arrow-down"
              title={t('settings.import')}
              onPress={() => navigation.navigate('Import')}
            />
            <ListRow
              icon="information-outline"
              title={t('settings.about.title')}
              onPress={() => navigation.navigate('About')}
            />
            <DeleteAllDataRow />
          </Section>
        </>
      </Columns>
    </Screen>
  );
}

interface OptionRowProps<Name extends keyof Settings> {
  name: Name;
  icon: IconName;
  title: string;
  options: Option<Settings[Name]>[];
}

function OptionRow<Name extends keyof Settings>({
  name,
  icon,
  title,
  options,
}: OptionRowProps<Name>): ReactElement {
  const {settings} = useServices();
  const value = useSettings(state => state[name]);
  return (
    <ListRow
      icon={icon}
      title={title}
      trailing={
        <SegmentedControl
          accessibilityLabel={title}
          options={options}
          value={value}
          onChange={next => settings.update({[name]: next})}
          isInline
          style={styles.options}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  options: {minWidth: 128, marginVertical: -4},
});
