import {CommonActions, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

import type {TabParams} from '../../navigation';

type OpenTab = <Name extends keyof TabParams>(
  tabName: Name,
  params?: TabParams[Name],
) => void;

/** Opens a tab, or a screen in its stack, from anywhere; full-screen views above the tabs close. */
export function useOpenTab(): OpenTab {
  const navigation = useNavigation();
  return useCallback<OpenTab>(
    (tabName, params) => {
      // `initial: false` keeps the stack's first screen beneath the opened one, so that Back works.
      const screenParams = params && {...params, initial: false, pop: true};
      navigation.dispatch(
        CommonActions.navigate(
          'Tabs',
          {screen: tabName, params: screenParams},
          {pop: true},
        ),
      );
    },
    [navigation],
  );
}
