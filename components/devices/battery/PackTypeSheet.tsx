import {useMutation} from '@tanstack/react-query';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {getVoltagesV, isPackTypePlausible} from '../../../models/battery';
import {type Device, PACK_TYPES, type PackType} from '../../../models/device';
import {getFreshStatus} from '../../../services/connection/selectors';
import {AppText} from '../../generic/display/AppText';
import {ChoiceRow} from '../../generic/forms/ChoiceRow';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {useServices} from '../../generic/hooks/useServices';
import {Section} from '../../generic/layout/Section';
import {Sheet} from '../../generic/overlays/Sheet';
import {Banner} from '../../generic/states/Banner';
import {useConnection} from '../useDevice';
import {getPackTypeName, getVoltageText} from './packText';

interface PackTypeSheetProps {
  device: Device;
  onClose(): void;
}

export function PackTypeSheet({
  device,
  onClose,
}: PackTypeSheetProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {connections} = useServices();
  // The reading at opening, so that no row moves under the finger.
  const [reading] = useState(getFreshStatus(useConnection(device.id)));
  const save = useMutation({
    mutationFn: (packType: PackType) =>
      connections.updateDevice(device.id, {packType}),
    onSuccess: onClose,
  });
  const voltagesV = getVoltagesV(reading);
  const voltage =
    voltagesV.length > 0 &&
    getVoltageText(t, formatter, Math.max(...voltagesV));

  const renderGroup = (isPlausible: boolean): ReactElement | false => {
    const packTypes = PACK_TYPES.filter(
      packType => isPackTypePlausible(packType, reading) === isPlausible,
    );
    const titleKey = isPlausible ? 'fitting' : 'notFitting';
    return (
      packTypes.length > 0 && (
        <Section
          title={
            voltage ? t(`devices.packType.${titleKey}`, {voltage}) : undefined
          }>
          {packTypes.map(packType => (
            <ChoiceRow
              key={packType}
              title={getPackTypeName(t, formatter, packType)}
              selected={packType === device.packType}
              disabled={!isPlausible}
              onPress={() => save.mutate(packType)}
            />
          ))}
        </Section>
      )
    );
  };

  return (
    <Sheet visible title={t('devices.packType.title')} onClose={onClose}>
      <AppText color="secondaryText">{t('devices.packType.hint')}</AppText>
      {save.isError && (
        <Banner tone="danger" message={t('common.saveFailed')} />
      )}
      {renderGroup(true)}
      {renderGroup(false)}
    </Sheet>
  );
}
