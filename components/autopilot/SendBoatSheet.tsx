import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {getBoatControls} from '../../models/boatControls';
import {getDistanceM} from '../../models/geometry';
import {getFreshPosition} from '../../services/connection/selectors';
import {Button} from '../generic/buttons/Button';
import {AppText} from '../generic/display/AppText';
import {SwitchRow} from '../generic/forms/SwitchRow';
import {useFormatter} from '../generic/hooks/useFormatter';
import {useServices} from '../generic/hooks/useServices';
import {Sheet} from '../generic/overlays/Sheet';
import {Banner} from '../generic/states/Banner';
import {HopperField} from './HopperField';
import {PathPreview} from './PathPreview';
import {type SendBoatTarget, useTripSheetStore} from './tripSheetStore';
import {useBoat} from './useBoat';
import {useBoatCommand} from './useBoatCommand';

export function SendBoatSheet(): ReactElement | null {
  const {t} = useTranslation();
  const sheetStore = useTripSheetStore();
  const spot = useStore(sheetStore, state => state.sendBoatTarget);
  const closeSheet = (): void => sheetStore.setState({sendBoatTarget: null});
  return (
    spot && (
      <Sheet
        visible
        title={t('autopilot.sendBoat.title', {name: spot.name})}
        onClose={closeSheet}>
        <SendBoatForm spot={spot} onSubmit={closeSheet} />
      </Sheet>
    )
  );
}

interface SendBoatFormProps {
  spot: SendBoatTarget;
  onSubmit(): void;
}

function SendBoatForm({spot, onSubmit}: SendBoatFormProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {missions} = useServices();
  const runCommand = useBoatCommand();
  const position = useBoat(getFreshPosition);
  const {hopperCount} = useBoat(boat => getBoatControls(boat?.device));
  const sheetStore = useTripSheetStore();
  const [draft, setDraft] = useState(sheetStore.getState().sendBoatDraft);
  const {returnAfter} = draft;
  // The draft can be from a boat with more hoppers.
  const hopperIndex =
    draft.hopperIndex !== null && draft.hopperIndex < hopperCount
      ? draft.hopperIndex
      : null;

  const sendBoat = (): void => {
    onSubmit();
    runCommand(async () => {
      await missions.sendBoat({target: spot, hopperIndex, returnAfter});
      const nextHopperIndex =
        hopperIndex === null ? null : (hopperIndex + 1) % hopperCount;
      sheetStore.setState({
        sendBoatDraft: {hopperIndex: nextHopperIndex, returnAfter},
      });
    });
  };

  return (
    <>
      <AppText color="secondaryText">
        {t('autopilot.sendBoat.summary', {
          distance: formatter.formatDistance(
            position && getDistanceM(position, spot),
          ),
        })}
      </AppText>
      {hopperCount > 0 && (
        <HopperField
          hopperCount={hopperCount}
          hopperIndex={hopperIndex}
          onChange={index => setDraft({...draft, hopperIndex: index})}
        />
      )}
      <SwitchRow
        title={t('autopilot.sendBoat.returnAfter')}
        value={returnAfter}
        onChange={isOn => setDraft({...draft, returnAfter: isOn})}
      />
      {returnAfter && <ComeBackWarning spot={spot} />}
      <Button
        icon="navigation-variant"
        label={t('autopilot.sendBoat.confirm')}
        onPress={sendBoat}
      />
    </>
  );
}

/** Shows the way back when it may leave the water that the boat has crossed. */
function ComeBackWarning({spot}: {spot: SendBoatTarget}): ReactElement | null {
  const {t} = useTranslation();
  const {missions} = useServices();
  const hasFix = useBoat(boat => getFreshPosition(boat) !== null);
  const preview = useMemo(() => {
    const plan = hasFix ? missions.planComeBack() : null;
    return plan?.warning && {warning: plan.warning, path: [spot, ...plan.path]};
  }, [hasFix, missions, spot]);
  return preview ? (
    <>
      <PathPreview path={preview.path} />
      <Banner
        tone="warning"
        message={t(`autopilot.return.${preview.warning}`)}
      />
    </>
  ) : null;
}
