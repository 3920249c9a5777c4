/** @jest-environment node */
// Runs the library's own JavaScript, with its validation, on a fake native module.
import {createNotificationTranslator} from '../../../components/alerts/createNotificationTranslator';
import {getDefaultSettings} from '../../../models/settings';

const SERVICE_TASK = 'app.notifee.foreground-service-headless-task';
const EVENT_NAME = 'app.notifee.notification-event';
const ACTION_PRESS = 2;
const CONTENT = {
  channelName: 'Status',
  title: 'Going to <3 m & weed',
  body: '80 m left',
  action: {id: 'stop', label: 'Stop'},
};

const flushPromises = () => new Promise(resolve => setImmediate(resolve));

/** The library reads the platform when it loads. */
function loadAdapters(platform) {
  jest.resetModules();
  const reactNative = require('react-native');
  reactNative.Platform.OS = platform;
  const nativeModule = {getConstants: () => ({ANDROID_API_LEVEL: 36})};
  for (const name of [
    'addListener',
    'removeListeners',
    'createChannel',
    'displayNotification',
    'setNotificationCategories',
    'stopForegroundService',
  ]) {
    nativeModule[name] = jest.fn(async () => {});
  }
  const tasks = {};
  jest.doMock('react-native/Libraries/ReactNative/AppRegistry', () => ({
    AppRegistry: {
      registerHeadlessTask: (name, getTask) =>
        (tasks[name] = data => getTask()(data)),
    },
  }));
  reactNative.NativeModules.NotifeeApiModule = nativeModule;
  const adapters = require('../../../adapters/native/notifications');
  return {
    nativeModule,
    tasks,
    emitter: reactNative.DeviceEventEmitter,
    notifications: adapters.createNotificationAdapter(),
    service: adapters.createForegroundServiceAdapter(),
  };
}

describe('on Android', () => {
  let nativeModule, notifications, service, tasks, emitter;

  async function startService() {
    const start = service.run(CONTENT, ['connectedDevice', 'location']);
    await flushPromises();
    const onFinish = jest.fn();
    tasks[SERVICE_TASK]({}).then(onFinish);
    await start;
    return {
      onFinish,
      notification: nativeModule.displayNotification.mock.lastCall[0],
    };
  }

  beforeEach(() => {
    ({nativeModule, notifications, service, tasks, emitter} =
      loadAdapters('android'));
  });

  test("the service starts with ServiceInfo's type constants", async () => {
    expect((await startService()).notification.android).toMatchObject({
      asForegroundService: true,
      foregroundServiceTypes: [16, 8],
    });
  });

  test('run waits for the headless task', async () => {
    const onStart = jest.fn();
    service.run(CONTENT, ['dataSync']).then(onStart);
    await flushPromises();
    expect(onStart).not.toHaveBeenCalled();
  });

  test('the headless task outlasts an update', async () => {
    const {onFinish} = await startService();
    await service.run({...CONTENT, body: '70 m left'}, ['connectedDevice']);
    expect(onFinish).not.toHaveBeenCalled();
  });

  test('stop ends the service with its headless task', async () => {
    const {onFinish} = await startService();
    await service.stop();
    await flushPromises();
    expect(nativeModule.stopForegroundService).toHaveBeenCalledTimes(1);
    expect(onFinish).toHaveBeenCalled();
  });

  test('Stop opens no activity, which would need unlocking', async () => {
    const {notification} = await startService();
    expect(notification.android.actions[0].pressAction).toEqual({id: 'stop'});
  });

  test("a spot's name is not taken as HTML", async () => {
    const {notification} = await startService();
    expect(notification.title).toBe('Going to &lt;3 m &amp; weed');
  });

  test("a transfer's status passes the library's validation", async () => {
    const content = createNotificationTranslator({
      languageTags: ['de-DE'],
    }).describeStatus(
      {operation: 'transfer', mission: null, recordedMs: 0, links: []},
      getDefaultSettings('DE'),
    );
    await notifications.show('id', content);
    expect(nativeModule.displayNotification.mock.lastCall[0].title).toBe(
      'Deine Daten werden verarbeitet',
    );
  });

  test.each([
    ['foreground', event => emitter.emit(EVENT_NAME, event)],
    ['background', event => tasks[EVENT_NAME](event)],
  ])('a press in the %s reaches the listener', (_, sendEvent) => {
    const listener = jest.fn();
    notifications.onAction(listener);
    sendEvent({type: ACTION_PRESS, detail: {pressAction: {id: 'stop'}}});
    expect(listener.mock.calls).toEqual([['stop']]);
  });
});

test("on iOS an alert's button comes from its category", async () => {
  const {nativeModule, notifications} = loadAdapters('ios');
  await notifications.show('linkLost/1', {
    ...CONTENT,
    action: {id: 'silence', label: 'Silence'},
  });
  const [[category]] = nativeModule.setNotificationCategories.mock.lastCall;
  expect(category.actions).toMatchObject([{id: 'silence', foreground: false}]);
  expect(nativeModule.displayNotification.mock.lastCall[0]).toMatchObject({
    title: CONTENT.title,
    ios: {categoryId: category.id},
  });
});
