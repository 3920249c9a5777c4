import {startPhone, startWithBoat} from './startPhone';

it('lets the screen sleep with nothing connected', async () => {
  const {phone} = await startPhone();
  expect(phone.isKeptAwake).toBe(false);
});

it('keeps the screen on for as long as a device is connected', async () => {
  const {phone, services} = await startWithBoat();
  expect(phone.isKeptAwake).toBe(true);
  services.connections.disconnect('boat');
  expect(phone.isKeptAwake).toBe(false);
});

it('lets the screen sleep when the setting is off', async () => {
  const {phone, services} = await startWithBoat();
  await services.settings.update({keepAwake: false});
  expect(phone.isKeptAwake).toBe(false);
});

it("sets the flag again on Android's next activity", async () => {
  const app = await startWithBoat();
  await app.lock();
  app.phone.isKeptAwake = false;
  await app.unlock();
  expect(app.phone.isKeptAwake).toBe(true);
});
