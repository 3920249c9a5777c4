import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {useStore} from 'zustand';

import {createThemedStyles} from '../../stylesheets';
import {useServices} from '../generic/hooks/useServices';
import {LiveEchogram} from './sonar/LiveEchogram';

interface SonarPanelProps {
  onSaveSpot(): void;
}

/** The live sonar with its readouts and buttons. It fills its parent, and is empty without an active sonar. */
export const SonarPanel = memo(function SonarPanel({
  onSaveSpot,
}: SonarPanelProps): ReactElement {
  const styles = useStyles();
  const source = useStore(useServices().sonar.store, state => state.source);
  return (
    <View style={styles.panel}>
      {source?.access === 'active' && (
        <LiveEchogram
          key={source.deviceId}
          source={source}
          onSaveSpot={onSaveSpot}
        />
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  panel: {flex: 1, overflow: 'hidden', backgroundColor: colors.background},
}));
