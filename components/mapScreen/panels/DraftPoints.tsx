import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import type {PointDraft, PointDraftAction} from '../../../models/pointDraft';
import {createThemedStyles, SPACING, TOUCH_TARGET} from '../../../stylesheets';
import {RoundButton} from '../../generic/buttons/RoundButton';
import {Touchable} from '../../generic/buttons/Touchable';
import {AppText} from '../../generic/display/AppText';
import {PanelText} from './PanelText';

export interface DraftProps {
  draft: PointDraft;
  onEdit(action: PointDraftAction): void;
  onPlaceAtCrosshair(): void;
}

export function UndoButton({draft, onEdit}: DraftProps): ReactElement {
  const {t} = useTranslation();
  return (
    <RoundButton
      icon="undo"
      variant="plain"
      color="accent"
      accessibilityLabel={t('map.draft.undo')}
      disabled={draft.history.length === 0}
      onPress={() => onEdit({type: 'undo'})}
    />
  );
}

/** The numbered points in order; choosing one selects it for moving, reordering or removal. */
export function DraftPoints({
  pointName,
  draft: {points, selectedIndex},
  onEdit,
  onPlaceAtCrosshair,
}: DraftProps & {pointName: 'waypoint' | 'corner'}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const list = useRef<ScrollView>(null);
  return (
    <View style={styles.row}>
      <ScrollView
        ref={list}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => list.current?.scrollToEnd()}
        style={styles.list}
        contentContainerStyle={styles.points}>
        {points.map((_, index) => {
          const isSelected = index === selectedIndex;
          return (
            <Touchable
              key={index}
              accessibilityRole="radio"
              accessibilityLabel={t(`map.markers.${pointName}`, {
                number: index + 1,
              })}
              aria-checked={isSelected}
              onPress={() =>
                onEdit({type: 'select', index: isSelected ? null : index})
              }
              style={[styles.point, isSelected && styles.selectedPoint]}>
              <AppText
                variant="strong"
                color={isSelected ? 'onAccent' : 'text'}>
                {index + 1}
              </AppText>
            </Touchable>
          );
        })}
      </ScrollView>
      <RoundButton
        icon={selectedIndex === null ? 'plus' : 'crosshairs'}
        color="accent"
        accessibilityLabel={t(
          selectedIndex === null ? 'map.draft.add' : 'map.draft.move',
        )}
        onPress={onPlaceAtCrosshair}
      />
      {points.length === 0 && (
        <View aria-hidden style={styles.hint}>
          <PanelText>{t('map.draft.add')}</PanelText>
        </View>
      )}
    </View>
  );
}

export function SelectedPointActions({
  index,
  draft,
  onEdit,
}: DraftProps & {index: number}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const reorderPoint = (toIndex: number): void =>
    onEdit({type: 'reorder', fromIndex: index, toIndex});
  return (
    <View style={styles.row}>
      <View style={styles.hint}>
        <PanelText>{t('map.draft.moveHint', {number: index + 1})}</PanelText>
      </View>
      <RoundButton
        icon="arrow-left"
        accessibilityLabel={t('map.draft.earlier')}
        disabled={index === 0}
        onPress={() => reorderPoint(index - 1)}
      />
      <RoundButton
        icon="arrow-right"
        accessibilityLabel={t('map.draft.later')}
        disabled={index === draft.points.length - 1}
        onPress={() => reorderPoint(index + 1)}
      />
      <RoundButton
        icon="trash-can-outline"
        color="danger"
        accessibilityLabel={t('map.draft.remove')}
        onPress={() => onEdit({type: 'remove', index})}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  list: {flexGrow: 0},
  points: {gap: SPACING.xs},
  point: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colors.surface,
  },
  selectedPoint: {backgroundColor: colors.accent},
  hint: {flex: 1},
}));
