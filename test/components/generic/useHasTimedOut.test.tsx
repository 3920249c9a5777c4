import {act, renderHook} from '@testing-library/react-native';

import {useHasTimedOut} from '../../../components/generic/hooks/useHasTimedOut';
import {ServicesContext} from '../../../components/generic/hooks/useServices';
import {createTestServices} from '../../support/createTestServices';
import {advanceTime, installFakeTimers} from '../../support/fakeTimers';

it('reports a timeout in the background only on return', async () => {
  const {phone, services} = await createTestServices();
  installFakeTimers();
  const {result} = renderHook(() => useHasTimedOut(1000), {
    wrapper: ({children}) => (
      <ServicesContext value={services}>{children}</ServicesContext>
    ),
  });
  phone.setForeground(false);
  await advanceTime(2000);
  expect(result.current).toBe(false);
  act(() => phone.setForeground(true));
  expect(result.current).toBe(true);
});
