import {memo, type PropsWithChildren, type ReactElement} from 'react';
import {View} from 'react-native';
import {useStore} from 'zustand';

import {createThemedStyles} from '../../stylesheets';
import {useServices} from '../generic/hooks/useServices';
import {LiveEchogram} from './sonar/LiveEchogram';
import {useSaveSpotHere} from './useSaveSpotHere';

/** The live sonar with its readouts and buttons. It fills its parent, and is empty without an active sonar. `children` are further chips. */
export const SonarPanel = memo(function SonarPanel({
  children,
}: PropsWithChildren): ReactElement {
  const saveSpotHere = useSaveSpotHere('sonar');
  const styles = useStyles();
  const source = useStore(useServices().sonar.store, state => state.source);
  return (
    <View style={styles.panel}>
      {source?.access === 'active' && (
        <LiveEchogram
          key={source.deviceId}
          source={source}
          onSaveSpot={saveSpotHere}>
          {children}
        </LiveEchogram>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  panel: {flex: 1, overflow: 'hidden', backgroundColor: colors.background},
}));
