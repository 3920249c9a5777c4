import {createFakeOnlineMap} from '../../fakes/createFakeOnlineMap';
import {addCleanup} from '../../support/cleanup';
import {connectDevice} from '../../support/connectDevice';
import {advanceTime} from '../../support/fakeTimers';
import {openTab, press, renderApp, runInApp} from '../../support/renderApp';

test('with the online map off and no firmware check, a trip makes no internet request', async () => {
  const requestInternet = jest.fn();
  for (const name of ['fetch', 'XMLHttpRequest', 'WebSocket']) {
    const descriptor = Object.getOwnPropertyDescriptor(globalThis, name);
    Object.defineProperty(globalThis, name, {
      value: requestInternet,
      configurable: true,
    });
    addCleanup(() =>
      descriptor
        ? Object.defineProperty(globalThis, name, descriptor)
        : delete globalThis[name],
    );
  }
  const onlineMap = createFakeOnlineMap({initialize: requestInternet});
  const http = {
    isUrlAllowed: () => true,
    getText: requestInternet,
    download: requestInternet,
  };
  const app = await renderApp({adapters: {onlineMap, http}});
  await runInApp(() => app.services.settings.update({onlineMap: 'declined'}));

  await connectDevice(app, 'fullBoat');
  await openTab('Live');
  await press('Record');
  await advanceTime(3000);
  for (const tabName of ['Map', 'Records', 'Settings', 'Devices']) {
    await openTab(tabName);
  }
  await app.restart();

  expect(requestInternet).not.toHaveBeenCalled();
});
