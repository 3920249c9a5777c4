import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';

import type {CatchDraft} from '../../services/catches/createCatchDraft';
import {
  createThemedStyles,
  DRIVING_TOUCH_TARGET,
  SPACING,
  TOUCH_TARGET,
} from '../../stylesheets';
import {Button} from '../generic/buttons/Button';
import {AppText} from '../generic/display/AppText';
import {Icon} from '../generic/display/Icon';
import {joinDetails} from '../generic/display/joinDetails';
import {StatRow} from '../generic/display/StatRow';
import {useFormatter} from '../generic/hooks/useFormatter';
import {useLayout} from '../generic/hooks/useLayout';
import {useServices} from '../generic/hooks/useServices';
import {Sheet} from '../generic/overlays/Sheet';
import {useConfirm} from '../generic/overlays/useConfirm';
import {Banner} from '../generic/states/Banner';
import {listConditions} from './catchText';
import {useSaveDraft} from './useSaveDraft';

/** Shows the open draft of `CatchLog`. */
export function LogCatchHost(): ReactElement | null {
  const draft = useStore(useServices().catchLog.store, state => state.draft);
  return draft && <LogCatchSheet key={draft.record.id} draft={draft} />;
}

function LogCatchSheet({draft}: {draft: CatchDraft}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const {catchLog} = useServices();
  const confirm = useConfirm();
  const save = useSaveDraft();
  const {record, spotName, waterTempAt, hasSaveFailed} = draft;
  const conditions = listConditions(t, formatter, record, waterTempAt);
  const isErrorShown = hasSaveFailed && !save.isPending;
  // On a short screen, the error and the conditions together push Save out of view.
  const areConditionsHidden = useLayout().isShort && isErrorShown;

  const requestClose = async (): Promise<void> => {
    const mayDiscard =
      !save.isPending &&
      (!hasSaveFailed ||
        (await confirm({
          title: t('catches.discardTitle'),
          message: t('catches.discardMessage'),
          confirmLabel: t('common.discard'),
          destructive: true,
        })));
    if (mayDiscard) {
      catchLog.closeDraft();
    }
  };

  return (
    <Sheet
      visible
      title={
        record.rodNumber === null
          ? t('catches.fish')
          : t('catches.fishOnRod', {number: record.rodNumber})
      }
      onClose={requestClose}>
      <View style={styles.summary}>
        <View style={styles.badge}>
          <Icon name="fish" size={28} color="accent" />
        </View>
        <View style={styles.text}>
          <AppText variant="reading">
            {joinDetails(formatter.formatTime(record.caughtAt), spotName)}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {t('catches.detailsLater')}
          </AppText>
        </View>
      </View>
      {conditions.length > 0 && !areConditionsHidden && (
        <StatRow stats={conditions} />
      )}
      {isErrorShown && (
        <Banner tone="danger" message={t('common.saveFailed')} />
      )}
      <Button
        icon="check"
        label={t('catches.save')}
        loading={save.isPending}
        onPress={() => save.mutate(draft)}
        style={styles.saveButton}
      />
    </Sheet>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  summary: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  badge: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colors.surface,
  },
  text: {flex: 1},
  saveButton: {minHeight: DRIVING_TOUCH_TARGET},
}));
