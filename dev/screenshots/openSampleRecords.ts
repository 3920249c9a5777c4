import type {ListedKind} from '../../components/navigation';
import type {SceneContext} from './Scene';

/** Loads the sample data with its depth map, and opens the list of `kind`. */
export async function openSampleRecords(
  {preview, t}: SceneContext,
  kind: ListedKind,
): Promise<void> {
  await preview.evaluate(async ({loadSampleData, services}) => {
    await loadSampleData();
    const [water] = await services.records.waters.list();
    await services.depthMaps.load(water.id);
  });
  await preview.openTab(t('common.tabs.records'));
  await preview.press(t(`records.kinds.${kind}`), 'radio');
}
