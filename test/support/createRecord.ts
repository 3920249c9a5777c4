import {createProjection} from '../../models/geometry';
import {LANDMARKS} from '../../dev/simulators/lake/lake';

/** The position `x` metres east and `y` metres north of the simulated lake's launch point. */
export function getLakePosition(x, y) {
  return createProjection(LANDMARKS.launch).unproject({x, y});
}

export function createSpot(records, fields = {}) {
  return records.spots.create({
    name: 'Reed bed',
    ...getLakePosition(0, 30),
    depthM: 2.4,
    bottomType: null,
    notes: '',
    waterId: null,
    ...fields,
  });
}

/** A rectangle in the metres of `getLakePosition`, counterclockwise from its south-west corner. */
export function getLakeRectangle(west, south, east, north) {
  return [
    getLakePosition(west, south),
    getLakePosition(east, south),
    getLakePosition(east, north),
    getLakePosition(west, north),
  ];
}

export function createMapArea(records, waterId, fields = {}) {
  return records.mapAreas.create({
    waterId,
    kind: 'shoreline',
    name: '',
    corners: getLakeRectangle(-100, -5, 100, 150),
    expiresAt: null,
    ...fields,
  });
}

export function createRoute(records, spots, fields = {}) {
  return records.routes.create({
    name: 'Margins',
    waterId: null,
    waypoints: spots.map(({id, lat, lon}) => ({lat, lon, spotId: id})),
    ...fields,
  });
}
