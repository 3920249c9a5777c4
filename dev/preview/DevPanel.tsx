import {type ReactElement, useState} from 'react';
import {useStore} from 'zustand';

import type {DevControls} from '../devControls';
import {FIRMWARE_SERVER_ORIGIN} from '../createDevEnvironment';
import {
  FIRMWARE_SERVER_MODES,
  type FirmwareServerMode,
  setFirmwareServerMode,
} from '../firmwareServer/firmwareServerApi';
import {ACTIVATION_CODES} from '../simulators/activationCodes';
import type {SimulatedDevices} from '../simulators/createSimulation';
import {FAILURE_NAMES} from '../simulators/failures';
import {ArduPilotControls} from './ArduPilotControls';
import {CompassControls} from './CompassControls';
import {PanelButton, PanelChoice, PanelGroup} from './PanelControls';
import {PhoneControls} from './PhoneControls';

const TIME_SCALES = ['1×', '5×', '20×'];

export function DevPanel({controls}: {controls: DevControls}): ReactElement {
  const {simulation, phone} = controls;
  const failures = useStore(simulation.failures);
  const [timeScale, setTimeScale] = useState(TIME_SCALES[0]);
  const [serverMode, setServerMode] = useState<FirmwareServerMode>('matching');
  const [message, setMessage] = useState('');

  const runTask = (label: string, task: () => Promise<void>): void => {
    setMessage(`${label}…`);
    task().then(
      () => setMessage(`${label}: done`),
      (error: Error) => setMessage(`${label}: ${error.message}`),
    );
  };

  return (
    <>
      <PanelGroup title="Connect a simulator">
        <PanelChoice
          options={
            Object.keys(simulation.devices) as (keyof SimulatedDevices)[]
          }
          value={null}
          onChange={name =>
            runTask('Connecting', () => controls.connectDevice(name))
          }
        />
      </PanelGroup>
      <PanelGroup title="Data">
        <PanelButton
          name="load sample data"
          onClick={() =>
            runTask('Loading sample data', controls.loadSampleData)
          }
        />
        <p role="status">{message}</p>
      </PanelGroup>
      <PanelGroup title="Failure modes">
        {FAILURE_NAMES.map(name => (
          <PanelButton
            key={name}
            name={name}
            isPressed={failures[name]}
            onClick={() => simulation.setFailure(name, !failures[name])}
          />
        ))}
      </PanelGroup>
      <PhoneControls phone={phone} />
      <ArduPilotControls boat={simulation.devices.ardupilotBoat} />
      <CompassControls compass={controls.compass} />
      <PanelGroup title="Simulation speed">
        <PanelChoice
          options={TIME_SCALES}
          value={timeScale}
          onChange={scale => {
            controls.setTimeScale(parseInt(scale));
            setTimeScale(scale);
          }}
        />
      </PanelGroup>
      <PanelGroup title="Firmware server">
        <PanelChoice
          options={FIRMWARE_SERVER_MODES}
          value={serverMode}
          onChange={mode =>
            setFirmwareServerMode(FIRMWARE_SERVER_ORIGIN, mode).then(() =>
              setServerMode(mode),
            )
          }
        />
      </PanelGroup>
      <PanelGroup title="Activation codes">
        {Object.entries(ACTIVATION_CODES).map(([feature, code]) => (
          <p key={feature}>
            {feature}: <code>{code}</code>
          </p>
        ))}
      </PanelGroup>
    </>
  );
}
