import {fireEvent, screen} from '@testing-library/react-native';

import {addRod} from '../../services/rods/rodActions';
import {connectDevice} from '../../support/connectDevice';
import {getLakePosition} from '../../support/createRecord';
import {renderApp, runInApp} from '../../support/renderApp';
import {sendBoat} from '../../support/startMission';
import {openMap} from '../map/mapDriver';

function reportMapHeight(height) {
  return runInApp(() =>
    fireEvent(screen.getByTestId('map'), 'layout', {
      nativeEvent: {layout: {width: 640, height}},
    }),
  );
}

it('widens the dock to a row of rods when a trip leaves too little height for their column', async () => {
  const app = await renderApp({windowSize: {width: 640, height: 360}});
  await runInApp(async () => {
    await app.services.currentWater.create('Pond', getLakePosition(0, 0));
    for (const number of [1, 2, 3, 4]) {
      await addRod(app.services, number, getLakePosition(10 * number, 8));
    }
  });
  await connectDevice(app, 'fullBoat');
  await openMap();
  await runInApp(() =>
    sendBoat(app.services, {target: getLakePosition(0, 40)}),
  );
  await reportMapHeight(250);
  expect(screen.getByTestId('mapDock')).toHaveStyle({width: 184});

  await reportMapHeight(195);

  expect(screen.getByTestId('mapDock')).toHaveStyle({width: 352});
});
