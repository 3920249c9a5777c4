import {type ReactElement, useState} from 'react';

import type {ArduPilotBoat} from '../simulators/hardware/ardupilot/ArduPilotBoat';
import type {RoverSetup} from '../simulators/hardware/ardupilot/SimulatedRover';
import {PanelButton, PanelChoice, PanelGroup} from './PanelControls';

const SETUPS: Record<string, RoverSetup> = {
  corrected: {},
  factory: {settings: 'factory'},
  'with receiver': {hasReceiver: true},
  'voltage only': {parameters: {BATT_MONITOR: 3, BATT2_MONITOR: 3}},
  'battery monitor off': {parameters: {BATT_MONITOR: 0, BATT2_MONITOR: 0}},
  '30 m fence': {parameters: {FENCE_ENABLE: 1, FENCE_RADIUS: 30}},
};

export function ArduPilotControls({boat}: {boat: ArduPilotBoat}): ReactElement {
  const [setupName, setSetupName] = useState('corrected');
  return (
    <PanelGroup title="ArduPilot boat">
      <PanelChoice
        options={Object.keys(SETUPS)}
        value={setupName}
        onChange={name => {
          boat.rover.configure(SETUPS[name]);
          // The app reads the parameters when it reconnects.
          boat.disconnect();
          setSetupName(name);
        }}
      />
      <PanelButton
        name="battery failsafe"
        onClick={() => boat.rover.failsafes.triggerBatteryFailsafe()}
      />
    </PanelGroup>
  );
}
