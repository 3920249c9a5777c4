import {pauseStoresInBackground} from '../../../components/app/pauseStoresInBackground';
import {createTestServices} from '../../support/createTestServices';

it.each(['store', 'candidateStore'])(
  'connections.%s notifies only on return',
  async name => {
    const {phone, services} = await createTestServices();
    const listener = jest.fn();
    pauseStoresInBackground(services).connections[name].subscribe(listener);
    phone.setForeground(false);
    services.connections[name].setState({boat: null});
    expect(listener).not.toHaveBeenCalled();
    phone.setForeground(true);
    expect(listener).toHaveBeenCalledTimes(1);
  },
);
