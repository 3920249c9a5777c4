import {nameWater} from '../../../services/map/nameWater';
import {createSpot, getLakePosition} from '../../support/createRecord';
import {createTestServices} from '../../support/createTestServices';

test('a named water takes only the unassigned spots that lie on it', async () => {
  const {services} = await createTestServices();
  const {records, currentWater} = services;
  const otherWater = await records.waters.create('Canal', null);
  await createSpot(records, {name: 'Near'});
  await createSpot(records, {name: 'Far', ...getLakePosition(0, 5000)});
  await createSpot(records, {name: 'Assigned', waterId: otherWater.id});

  await nameWater(services, 'Mill Pond', getLakePosition(0, 0));

  const spots = await records.spots.list({
    waterId: currentWater.store.getState().waterId,
  });
  expect(spots.map(spot => spot.name)).toEqual(['Near']);
});
