import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {BackHandler, Platform} from 'react-native';

import {useStableCallback} from '../../map/view/useStableCallback';

/** Handles Android's Back button while the screen has focus. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  const handlePress = useStableCallback(onPress);
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled || Platform.OS !== 'android') {
        return undefined;
      }
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        handlePress();
        return true;
      });
      return () => listener.remove();
    }, [isEnabled, handlePress]),
  );
}
