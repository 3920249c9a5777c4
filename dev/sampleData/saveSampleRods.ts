import {v4 as createUuid} from 'uuid';

import {toPosition} from '../../models/position';
import type {Spot} from '../../models/spot';
import type {Tables} from '../../services/database/Records';
import {LAKE_PROJECTION} from '../simulators/lake/lake';
import {getPastDate} from './sampleRecords';

const SAMPLE_LAUNCH_SITES = [
  {name: 'The Lawn', x: 0, y: -141},
  {name: 'Willows', x: -130, y: -114},
  {name: 'Dam wall', x: 30, y: 146},
];

const SAMPLE_RODS = [
  {spotName: 'Weed edge', hopperIndexes: [0], baitAgeMin: 134},
  {spotName: 'Gravel bar', hopperIndexes: [1], baitAgeMin: 47},
  {spotName: 'Drop-off', hopperIndexes: [], baitAgeMin: null},
];

export async function saveSampleRods(
  tables: Tables,
  waterId: string,
  spots: Spot[],
): Promise<void> {
  for (const {name, ...point} of SAMPLE_LAUNCH_SITES) {
    await tables.launchSites.save({
      id: createUuid(),
      name,
      ...LAKE_PROJECTION.unproject(point),
      waterId,
      createdAt: getPastDate(58, 8),
    });
  }
  for (const [index, rod] of SAMPLE_RODS.entries()) {
    const spot = spots.find(({name}) => name === rod.spotName);
    await tables.rods.save({
      id: createUuid(),
      number: index + 1,
      waterId,
      spotId: spot?.id ?? null,
      hopperIndexes: rod.hopperIndexes,
      baitedAt:
        rod.baitAgeMin === null
          ? null
          : new Date(Date.now() - 60_000 * rod.baitAgeMin).toISOString(),
      baitPosition: spot ? toPosition(spot) : null,
      confirmedPath: null,
    });
  }
}
