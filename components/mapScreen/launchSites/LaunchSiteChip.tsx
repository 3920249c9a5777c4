import {sort} from 'd3-array';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import {getDistanceM} from '../../../models/geometry';
import {isOfWater, type LaunchSite} from '../../../models/launchSite';
import {TOUCH_TARGET} from '../../../stylesheets';
import {useHasMission} from '../../autopilot/useHasMission';
import {Button} from '../../generic/buttons/Button';
import {RoundButton} from '../../generic/buttons/RoundButton';
import {AppText} from '../../generic/display/AppText';
import {ChoiceRow} from '../../generic/forms/ChoiceRow';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {useServices} from '../../generic/hooks/useServices';
import {Sheet} from '../../generic/overlays/Sheet';
import {useLaunchSite} from '../../queries/useLaunchSite';
import {LaunchSiteOffer} from '../../rods/LaunchSiteOffer';
import {MapChip} from '../overview/MapChip';
import type {MapPanelControls} from '../overview/useMapPanel';

interface LaunchSiteChipProps {
  controls: MapPanelControls;
}

/** Names the selected launch site and switches it. The offer of another replaces it until that is answered. */
export function LaunchSiteChip({controls}: LaunchSiteChipProps): ReactElement {
  const {t} = useTranslation();
  const name = useLaunchSite()?.name;
  const [isOpen, setIsOpen] = useState(false);
  const {suggestedSite} = useStore(useServices().launchSites.store);
  const hasMission = useHasMission();
  return (
    <>
      {suggestedSite && !hasMission ? (
        <LaunchSiteOffer style={styles.offer} />
      ) : (
        <MapChip
          icon="tent"
          label={name ?? t('rods.swims.swim')}
          accessibilityLabel={
            name ? t('rods.swims.switch', {name}) : t('rods.swims.choose')
          }
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && (
        <LaunchSitePicker
          controls={controls}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** The launch sites of the current water, nearest first. */
function LaunchSitePicker({
  controls,
  onClose,
}: LaunchSiteChipProps & {onClose(): void}): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {currentWater, launchSites, location} = useServices();
  const {waterId} = useStore(currentWater.store);
  const {sites, selectedSite} = useStore(launchSites.store);
  // Read once, so that no row moves under the finger.
  const [phonePosition] = useState(() => location.getPosition());
  const getOffsetM = (site: LaunchSite): number =>
    getDistanceM(phonePosition ?? site, site);
  const waterSites = sort(
    sites.filter(site => isOfWater(site, waterId)),
    getOffsetM,
  );
  const selectSite = (site: LaunchSite | null): void => {
    onClose();
    launchSites.select(site);
  };

  return (
    <Sheet visible title={t('rods.swims.choose')} onClose={onClose}>
      <AppText color="secondaryText">{t('rods.swims.hint')}</AppText>
      {waterSites.length > 0 && (
        <View>
          {waterSites.map(site => (
            <View key={site.id} style={styles.row}>
              <View style={styles.choice}>
                <ChoiceRow
                  title={site.name}
                  subtitle={
                    phonePosition
                      ? t('rods.swims.distance', {
                          distance: formatter.formatDistance(getOffsetM(site)),
                        })
                      : undefined
                  }
                  selected={site === selectedSite}
                  onPress={() => selectSite(site)}
                />
              </View>
              <RoundButton
                icon="pencil-outline"
                variant="plain"
                color="accent"
                accessibilityLabel={t('rods.swims.edit', {name: site.name})}
                onPress={() => {
                  onClose();
                  controls.selectLaunchSite(site);
                }}
              />
            </View>
          ))}
          <View style={styles.lastChoice}>
            <ChoiceRow
              title={t('rods.swims.none')}
              selected={selectedSite === null}
              onPress={() => selectSite(null)}
            />
          </View>
        </View>
      )}
      <Button
        variant={waterSites.length > 0 ? 'secondary' : 'primary'}
        icon="plus"
        label={t('rods.swims.create')}
        onPress={() => {
          onClose();
          controls.placeLaunchSite(null, phonePosition);
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // It wraps its text before it takes a second row of chips.
  offer: {flexBasis: 164, flexGrow: 1, maxWidth: 232},
  row: {flexDirection: 'row', alignItems: 'center'},
  choice: {flex: 1},
  lastChoice: {marginRight: TOUCH_TARGET},
});
