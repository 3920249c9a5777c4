import type {Adapters} from '../../../adapters';
import type {
  ForegroundServiceAdapter,
  NotificationAdapter,
} from '../../../adapters/background';
import type {PhoneStore} from './phoneStore';

/** Refuses what Android 14 refuses. */
function createServiceStandIn(store: PhoneStore): ForegroundServiceAdapter {
  return {
    get isSupported() {
      return store.getState().platform === 'android';
    },
    run: async (content, types) => {
      const {isForeground, permissions, service} = store.getState();
      if (!isForeground && service?.types.join() !== types.join()) {
        throw new Error(`Cannot start types ${types} in the background`);
      }
      if (types.includes('location') && permissions.location !== 'granted') {
        throw new Error('Service type location needs its permission');
      }
      const isShown = permissions.notifications === 'granted';
      store.setState({service: {content: isShown ? content : null, types}});
    },
    stop: async () => {
      if (!store.getState().service) {
        throw new Error('Stopping a stopped service would start it first');
      }
      store.setState({service: null});
    },
  };
}

export function createBackgroundStandIns(
  store: PhoneStore,
  onAction: NotificationAdapter['onAction'],
): Pick<Adapters, 'foregroundService' | 'notifications' | 'sound'> {
  return {
    foregroundService: createServiceStandIn(store),
    notifications: {
      show: async (id, content) =>
        store.setState(({notifications}) => ({
          notifications: {...notifications, [id]: content},
        })),
      cancel: async id => {
        const {[id]: cancelled, ...notifications} =
          store.getState().notifications;
        store.setState({notifications});
      },
      cancelAll: async () => store.setState({notifications: {}}),
      onAction,
    },
    sound: {
      get volume() {
        return store.getState().platform === 'android' ? 'alarm' : 'media';
      },
      play: async (name, isLooping) =>
        store.setState({sound: {name, isLooping}}),
      stop: () => store.setState({sound: null}),
    },
  };
}
