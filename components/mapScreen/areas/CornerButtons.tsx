import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import type {AreaDraft} from '../../../models/areaDraft';
import {isClosedKind} from '../../../models/mapArea';
import type {Position} from '../../../models/position';
import {SPACING} from '../../../stylesheets';
import {Button} from '../../generic/buttons/Button';
import {RoundButton} from '../../generic/buttons/RoundButton';
import {useServices} from '../../generic/hooks/useServices';
import type {MapViewport} from '../../map/view/MapViewport';
import {getMidpoint} from './useCornerMarkers';

interface CornerButtonsProps {
  draft: AreaDraft;
  viewport: MapViewport;
  onSetCorner(position: Position): void;
}

/** The button equivalents of tapping and dragging corners. */
export function CornerButtons({
  draft: {corners, kind},
  viewport,
  onSetCorner,
}: CornerButtonsProps): ReactElement {
  const {t} = useTranslation();
  const {areaEditor} = useServices();
  const selectedIndex = useStore(
    areaEditor.store,
    state => state.selectedIndex,
  );

  const selectNeighbour = (step: 1 | -1): void => {
    const fromIndex = selectedIndex ?? (step === 1 ? -1 : 0);
    const index = (fromIndex + step + corners.length) % corners.length;
    areaEditor.selectCorner(index);
    viewport.setFocus({type: 'position', position: corners[index]});
  };
  const setAtCrosshair = (): void => {
    const centre = viewport.getCentre();
    if (centre) {
      onSetCorner(centre);
    }
  };
  const insertAfter = (index: number): void => {
    const next = corners[(index + 1) % corners.length];
    areaEditor.insertCorner(index + 1, getMidpoint(corners[index], next));
    areaEditor.selectCorner(index + 1);
  };

  return (
    <>
      <View style={styles.row}>
        <RoundButton
          icon="chevron-left"
          accessibilityLabel={t('areas.corners.previous')}
          disabled={corners.length === 0}
          onPress={() => selectNeighbour(-1)}
        />
        <Button
          variant="secondary"
          icon={selectedIndex === null ? 'plus' : 'crosshairs'}
          label={t(
            selectedIndex === null ? 'areas.corners.add' : 'areas.corners.move',
          )}
          accessibilityLabel={t(
            selectedIndex === null
              ? 'areas.corners.addLabel'
              : 'map.draft.move',
          )}
          onPress={setAtCrosshair}
          style={styles.fill}
        />
        <RoundButton
          icon="chevron-right"
          accessibilityLabel={t('areas.corners.next')}
          disabled={corners.length === 0}
          onPress={() => selectNeighbour(1)}
        />
      </View>
      {selectedIndex !== null && (
        <View style={styles.row}>
          <RoundButton
            icon="vector-point-plus"
            accessibilityLabel={t('areas.corners.insertAfter', {
              number: selectedIndex + 1,
            })}
            disabled={
              !isClosedKind(kind) && selectedIndex === corners.length - 1
            }
            onPress={() => insertAfter(selectedIndex)}
          />
          <Button
            label={t('common.done')}
            onPress={() => areaEditor.selectCorner(null)}
            style={styles.fill}
          />
          <RoundButton
            icon="trash-can-outline"
            color="danger"
            accessibilityLabel={t('areas.corners.remove')}
            onPress={() => areaEditor.removeCorner(selectedIndex)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  fill: {flex: 1},
});
