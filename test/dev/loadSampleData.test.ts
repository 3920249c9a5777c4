import {loadSampleData} from '../../dev/sampleData/loadSampleData';
import {getBottom, LANDMARKS} from '../../dev/simulators/lake/lake';
import {createTestServices} from '../support/createTestServices';

async function createSampleServices() {
  const {services} = await createTestServices();
  await loadSampleData(services);
  return services;
}

test('the sample scans map the simulated lake and leave its island unpainted', async () => {
  const {currentWater, depthMaps} = await createSampleServices();
  const {waterId} = currentWater.store.getState();
  const {getDepth} = depthMaps.acquire(waterId);
  await depthMaps.load(waterId);
  const {island, ...waterLandmarks} = LANDMARKS;
  expect(getDepth(island)).toBeNull();
  for (const position of Object.values(waterLandmarks)) {
    expect(getDepth(position).depthM).toBeCloseTo(
      getBottom(position).depthM,
      0,
    );
  }
});

test('loading twice adds nothing', async () => {
  const services = await createSampleServices();
  const scanCount = await services.records.scans.count();
  await loadSampleData(services);
  expect(await services.records.scans.count()).toBe(scanCount);
});
