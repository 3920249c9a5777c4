import {getPackKey} from '../../services/boat/RangeService';

/** Gives a saved boat the history of one 1 km run that used `pctPerKm`. */
export async function seedConsumption({adapters, range}, device, pctPerKm) {
  const sample = {
    distanceM: 1000,
    startPct: 100,
    endPct: 100 - pctPerKm,
    minStepPct: 1,
  };
  const history = {packKey: getPackKey(device), samples: [sample]};
  await adapters.keyValue.setItem(
    'consumption',
    JSON.stringify({[device.id]: history}),
  );
  await range.restore();
}
