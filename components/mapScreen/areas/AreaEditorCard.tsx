import {useMutation} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {listDraftCorners, type AreaDraft} from '../../../models/areaDraft';
import {getPathLengthM} from '../../../models/geometry';
import {isLandKind} from '../../../models/mapArea';
import {
  getMinCornerCount,
  MAX_AREA_CORNER_COUNT,
  type OutlineProblem,
} from '../../../models/outlineProblem';
import type {Position} from '../../../models/position';
import {Button} from '../../generic/buttons/Button';
import {RoundButton} from '../../generic/buttons/RoundButton';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {useServices} from '../../generic/hooks/useServices';
import {useConfirm} from '../../generic/overlays/useConfirm';
import {Banner} from '../../generic/states/Banner';
import {formatAreaSize, getAreaName} from '../../map/content/areaText';
import type {MapViewport} from '../../map/view/MapViewport';
import {useBackButton} from '../overview/useBackButton';
import {PanelCard} from '../panels/PanelCard';
import {PanelText} from '../panels/PanelText';
import {AreaDetailsSheet} from './AreaDetailsSheet';
import {CornerButtons} from './CornerButtons';
import {ExpiryChoice} from './ExpiryChoice';
import {TraceButtons, TraceProgress} from './TraceControls';

interface AreaEditorCardProps {
  draft: AreaDraft;
  problem: OutlineProblem | null;
  viewport: MapViewport;
  onSetCorner(position: Position): void;
}

export function AreaEditorCard({
  problem,
  ...cornerProps
}: AreaEditorCardProps): ReactElement {
  const {draft, viewport} = cornerProps;
  const {t} = useTranslation();
  const formatter = useFormatter();
  const confirm = useConfirm();
  const {areaEditor} = useServices();
  const {history, selectedIndex, trace, gapM, closingGapM} = useStore(
    areaEditor.store,
  );
  const [isDetailsOpen, setIsDetailsOpen] = useState(false);
  const save = useMutation({mutationFn: () => areaEditor.saveDraft()});
  const count = draft.corners.length;

  const closeEditor = async (): Promise<void> => {
    const canClose =
      !draft.isChanged ||
      listDraftCorners(draft, trace).length === 0 ||
      (await confirm({
        title: t('common.discardTitle'),
        message: t('map.draft.discardMessage'),
        confirmLabel: t('common.discard'),
        destructive: true,
      }));
    if (canClose) {
      areaEditor.discardDraft();
    }
  };
  useBackButton(true, closeEditor);

  if (trace) {
    const distance = formatter.formatDistance(getPathLengthM(trace.positions));
    return (
      <PanelCard
        title={getAreaName(t, draft)}
        subtitle={t('areas.trace.progress', {distance})}
        onClose={closeEditor}>
        <TraceProgress trace={trace} />
      </PanelCard>
    );
  }

  const getSubtitle = (): string => {
    if (selectedIndex !== null) {
      return t('areas.corners.selected', {
        number: selectedIndex + 1,
        total: count,
      });
    }
    if (problem?.reason === 'tooFewCorners') {
      return t('areas.problems.tooFewCorners', {
        min: getMinCornerCount(draft.kind),
      });
    }
    const size = problem ? [] : [formatAreaSize(formatter, draft)];
    return [t('areas.corners.count', {count}), ...size].join(' · ');
  };
  const renderSave = (): ReactElement | null => {
    if (problem?.reason === 'selfCrossing') {
      return (
        <Banner
          tone="danger"
          message={t('areas.problems.selfCrossing')}
          action={{
            label: t('areas.showCrossing'),
            onPress: () => viewport.centreOn(problem.position),
          }}
        />
      );
    }
    if (problem) {
      return problem.reason === 'tooFewCorners' ? null : (
        <Banner
          tone="danger"
          message={t(`areas.problems.${problem.reason}`, {
            max: MAX_AREA_CORNER_COUNT,
          })}
        />
      );
    }
    return (
      <>
        {save.isError && (
          <Banner tone="danger" message={t('common.saveFailed')} />
        )}
        <Button
          label={t('common.save')}
          loading={save.isPending}
          onPress={save.mutate}
        />
      </>
    );
  };
  // A drawn outline has no need of them, and a traced one may be continued.
  const canTrace =
    draft.areaId === null &&
    (problem?.reason === 'tooFewCorners' || draft.isTraced);

  return (
    <PanelCard
      title={getAreaName(t, draft)}
      subtitle={getSubtitle()}
      actions={
        <>
          <RoundButton
            icon="undo"
            variant="plain"
            color="accent"
            accessibilityLabel={t('map.draft.undo')}
            disabled={history.length === 0}
            onPress={() => areaEditor.undo()}
          />
          <RoundButton
            icon="dots-vertical"
            variant="plain"
            color="accent"
            accessibilityLabel={t('areas.details.title')}
            onPress={() => setIsDetailsOpen(true)}
          />
        </>
      }
      footer={selectedIndex === null && renderSave()}
      onClose={closeEditor}>
      {selectedIndex === null && gapM !== null && (
        <PanelText color="warning">
          {t('areas.trace.gap', {distance: formatter.formatDistance(gapM)})}
        </PanelText>
      )}
      {selectedIndex === null && closingGapM !== null && (
        <PanelText color="warning">
          {t('areas.trace.closingGap', {
            distance: formatter.formatDistance(closingGapM),
          })}
        </PanelText>
      )}
      <CornerButtons {...cornerProps} />
      {selectedIndex === null && (
        <>
          {canTrace && <TraceButtons />}
          {!problem && !isLandKind(draft.kind) && (
            <ExpiryChoice
              expiresAt={draft.expiresAt}
              onChange={expiresAt => areaEditor.updateDraft({expiresAt})}
            />
          )}
        </>
      )}
      {isDetailsOpen && (
        <AreaDetailsSheet
          draft={draft}
          onClose={() => setIsDetailsOpen(false)}
        />
      )}
    </PanelCard>
  );
}
