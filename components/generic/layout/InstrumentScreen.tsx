import {useFocusEffect} from '@react-navigation/native';
import {type PropsWithChildren, type ReactElement, useCallback} from 'react';

import {InstrumentTheme} from '../../../stylesheets';
import {useOverlayStore} from '../overlays/overlayStore';

/** A screen that is dark in the light theme too, as is every sheet that opens over it. */
export function InstrumentScreen({children}: PropsWithChildren): ReactElement {
  const store = useOverlayStore();
  useFocusEffect(
    useCallback(() => {
      store.setState({isOverInstrument: true});
      return () => store.setState({isOverInstrument: false});
    }, [store]),
  );
  return <InstrumentTheme>{children}</InstrumentTheme>;
}
