import {createMemoryKeyValueAdapter} from '../../../dev/adapters/memoryKeyValueAdapter';
import {createMissionState} from '../../../models/missionState';
import {reduceMission} from '../../../models/reduceMission';
import {MissionStorage} from '../../../services/boat/MissionStorage';
import {getLakePosition} from '../../support/createRecord';

function saveMission() {
  const readWaypoints = jest.fn(() => [
    {...getLakePosition(0, 0), hopperIndexes: []},
    {...getLakePosition(0, 40), hopperIndexes: [0]},
  ]);
  const state = reduceMission(createMissionState('boat'), {
    type: 'startRequested',
    startedAtMs: 0,
    mission: {
      kind: 'route',
      name: null,
      get waypoints() {
        return readWaypoints();
      },
    },
  });
  const storage = new MissionStorage(createMemoryKeyValueAdapter());
  storage.save([state]);
  return {readWaypoints, state, storage};
}

test('does not serialise the waypoints while no stored field changes', () => {
  const {readWaypoints, state, storage} = saveMission();
  readWaypoints.mockClear();
  storage.save([{...state, progress: null, releases: [...state.releases]}]);
  expect(readWaypoints).not.toHaveBeenCalled();
});

test('stores new evidence of a release', async () => {
  const {state, storage} = saveMission();
  const releases = [{...state.releases[0], evidence: 'released'}];
  storage.save([{...state, releases}]);
  await storage.waitUntilSaved();
  expect(await storage.load()).toMatchObject([{releases}]);
});
