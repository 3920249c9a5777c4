// What the screens do with a rod, on fake or real time.

export function getRod({rods}, number) {
  return rods.store.getState().rods.find(rod => rod.number === number);
}

/** Saves a spot at `position` in the current water, and gives it to the rod. */
export async function addRod(services, number, position, hopperIndexes = []) {
  const {currentWater, records, rods} = services;
  const {waterId} = currentWater.store.getState();
  const spot = await records.spots.create({
    ...position,
    name: `Spot ${number}`,
    depthM: null,
    bottomType: null,
    notes: '',
    waterId,
  });
  await rods.assignSpot({waterId, number, spotId: spot.id});
  await rods.load();
  await rods.setHoppers(getRod(services, number).id, hopperIndexes);
  await rods.load();
}

export function holdRod(services, number, options = {mayArm: false}) {
  const rod = getRod(services, number);
  return services.rodTrips.start(rod, rod.spot, options);
}

export function planRodTrip(services, number) {
  const rod = getRod(services, number);
  return services.missions.plan(services.rodTrips.createRequest(rod, rod.spot));
}

export async function sendFromPreview(services, number) {
  await services.missions.start(await planRodTrip(services, number));
}
