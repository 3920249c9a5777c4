import {range} from 'd3-array';
import {v4 as createUuid} from 'uuid';

import {createEmptyCatch, getSpotFields} from '../../models/catchRecord';
import type {Spot} from '../../models/spot';
import type {Tables} from '../../services/database/Records';
import {getPastDate} from './sampleRecords';

const HOUR_MS = 3_600_000;
/** Each lasts from 6:00 to 9:00 on the next day. The first ones hold the sample scans. */
const VISIT_AGES_DAYS = [
  2, 9, 23, 37, 58, 84, 98, 112, 140, 175, 203, 217, 231, 245, 280, 420, 470,
];
const BAITING_HOUR = 11;
const VISIT_DURATION_HOURS = 27;

// The catches step through these lists, whose lengths have no common factor.
const BITE_HOURS = [
  23.3, 14.5, 22.4, 24.1, 15.2, 23.1, 17.6, 21.2, 23.4, 13.4, 25.2,
];
const SPOT_INDEXES = [0, 1, 0, 2, 0, 4, 1, 0, 3];
const BAITS = [
  'Krill boilie',
  'Tiger nut',
  'Krill boilie',
  'Sweetcorn',
  'Pineapple pop-up',
];
const FISH = [
  {species: 'Mirror carp', maxWeightKg: 19},
  {species: 'Common carp', maxWeightKg: 15},
  {species: 'Tench', maxWeightKg: 3.8},
  {species: 'Mirror carp', maxWeightKg: 14},
  {species: 'Common carp', maxWeightKg: 12},
  {species: 'Bream', maxWeightKg: 4.6},
  {species: 'Mirror carp', maxWeightKg: 16},
];

/** Overnight visits through more than a year, with their bait drops and catches. */
export async function saveSampleVisits(
  tables: Tables,
  waterId: string,
  spots: Spot[],
): Promise<void> {
  let catchIndex = 0;
  const getNext = <Item>(items: Item[]): Item =>
    items[catchIndex % items.length];
  for (const [visitIndex, ageDays] of VISIT_AGES_DAYS.entries()) {
    const startedAt = getPastDate(ageDays, 6);
    const getTime = (hours: number): string =>
      new Date(Date.parse(startedAt) + hours * HOUR_MS).toISOString();
    const endedAt = getTime(VISIT_DURATION_HOURS);
    const waterTempC =
      13 - 8 * Math.cos((Math.PI * new Date(startedAt).getMonth()) / 6);
    await tables.visits.save({
      id: createUuid(),
      waterId,
      launchSiteId: null,
      startedAt,
      lastActivityAt: endedAt,
      endedAt,
      waterTempC,
      waterTempAt: getTime(BAITING_HOUR),
    });
    for (const rodNumber of range(1, 4 - (visitIndex % 3))) {
      const spot = spots[getNext(SPOT_INDEXES)];
      const {species, maxWeightKg} = getNext(FISH);
      const baitingHour = BAITING_HOUR + rodNumber / 8;
      const biteHour = getNext(BITE_HOURS);
      await tables.baitDrops.save({
        id: createUuid(),
        lat: spot.lat,
        lon: spot.lon,
        releasedAt: getTime(baitingHour),
        hopperIndexes: [0],
        waterId,
        spotId: spot.id,
        rodNumber,
      });
      await tables.catches.save({
        ...createEmptyCatch(createUuid(), Date.parse(getTime(biteHour))),
        ...getSpotFields(spot),
        waterId,
        rodNumber,
        waterTempC,
        baitDurationS: Math.round(3600 * (biteHour - baitingHour)),
        species,
        weightKg:
          Math.round(maxWeightKg * (7.5 + 2.2 * Math.cos(catchIndex))) / 10,
        bait: getNext(BAITS),
        notes:
          catchIndex === 0
            ? 'One bleep at first light, then it kited left.'
            : '',
      });
      catchIndex++;
    }
  }
}
