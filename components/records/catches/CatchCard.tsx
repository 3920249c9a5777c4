import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {CatchRecord} from '../../../models/catchRecord';
import {createThemedStyles, RADIUS, SPACING} from '../../../stylesheets';
import {Button} from '../../generic/buttons/Button';
import {AppText} from '../../generic/display/AppText';
import {Icon} from '../../generic/display/Icon';
import {joinDetails} from '../../generic/display/joinDetails';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {useLayout} from '../../generic/hooks/useLayout';
import {useWaterName} from '../../queries/useWaters';
import {PhotoGallery} from './photos/PhotoGallery';
import {useIsPersonalBest} from './useIsPersonalBest';

interface CatchCardProps {
  record: CatchRecord;
  onEdit(): void;
}

/** The photos, the weight and the time of a catch. */
export function CatchCard({record, onEdit}: CatchCardProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const {isShort} = useLayout();
  const isPersonalBest = useIsPersonalBest(record.id);
  const waterName = useWaterName(record.waterId);
  return (
    <View style={[styles.card, isShort && styles.weightFirst]}>
      <PhotoGallery catchId={record.id} />
      <View style={styles.body}>
        {record.weightKg !== null && (
          <View style={styles.weightRow}>
            <AppText variant="title">
              {formatter.formatWeight(record.weightKg)}
            </AppText>
            {isPersonalBest && (
              <View style={styles.badge}>
                <Icon name="trophy" size={16} color="onAccent" />
                <AppText variant="label" color="onAccent">
                  {t('catches.personalBest')}
                </AppText>
              </View>
            )}
          </View>
        )}
        <AppText color="secondaryText">
          {joinDetails(formatter.formatDateTime(record.caughtAt), waterName)}
        </AppText>
        {record.weightKg === null && record.species === '' && (
          <Button
            icon="weight"
            label={t('catches.addWeight')}
            onPress={onEdit}
            style={styles.editButton}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  weightFirst: {flexDirection: 'column-reverse'},
  body: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
  weightRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
    paddingBottom: SPACING.xs,
  },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: SPACING.xl,
    backgroundColor: colors.warning,
  },
  editButton: {marginTop: SPACING.md},
}));
