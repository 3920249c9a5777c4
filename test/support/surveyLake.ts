import {createSampleScans} from '../../dev/sampleData/sampleRecords';
import {writeSampleScan} from '../../dev/sampleData/writeSampleScan';
import {LANDMARKS} from '../../dev/simulators/lake/lake';

/** Makes the simulators' lake the current water, with one scan of passes 14 m apart and no area. */
export async function surveyLake({adapters, currentWater, depthMaps, records}) {
  const water = await currentWater.create('Heron Lake', LANDMARKS.launch);
  const [passes] = createSampleScans();
  const scan = await writeSampleScan(adapters.files, passes);
  await records.scans.save({...scan, waterId: water.id});
  await depthMaps.load(water.id);
  return water;
}
