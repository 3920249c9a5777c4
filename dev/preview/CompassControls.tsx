import type {ReactElement} from 'react';
import {useStore} from 'zustand';

import {
  COMPASS_MODES,
  type SimulatedCompass,
} from '../adapters/simulatedCompass';
import {PanelChoice, PanelGroup} from './PanelControls';

export function CompassControls({
  compass: {store},
}: {
  compass: SimulatedCompass;
}): ReactElement {
  const state = useStore(store);
  return (
    <PanelGroup title="Phone compass">
      <PanelChoice
        options={COMPASS_MODES}
        value={state.mode}
        onChange={mode => store.setState({mode})}
      />
      <label>
        <input
          type="range"
          max={359}
          value={state.headingDeg}
          onChange={event =>
            store.setState({headingDeg: event.target.valueAsNumber})
          }
        />
        {state.headingDeg}°
      </label>
    </PanelGroup>
  );
}
