import type {ReactElement} from 'react';
import {useStore} from 'zustand';

import {SOUND_FILES} from '../../assets/sounds';
import {PERMISSION_STATES, PLATFORM_NAMES} from '../adapters/phone/phoneStore';
import type {SimulatedPhone} from '../adapters/SimulatedPhone';
import {PanelButton, PanelChoice, PanelGroup} from './PanelControls';

export function PhoneControls({phone}: {phone: SimulatedPhone}): ReactElement {
  const {platform, permissions, isForeground, isKilled, sound} = useStore(
    phone.store,
  );
  return (
    <>
      <PanelGroup title="Phone">
        <PanelChoice
          options={PLATFORM_NAMES}
          value={platform}
          onChange={name => {
            phone.kill();
            phone.store.setState({platform: name});
            phone.setForeground(true);
          }}
        />
        <PanelButton
          name="locked"
          isPressed={!isForeground}
          onClick={() => phone.setForeground(!isForeground)}
        />
        <PanelButton
          name="kill the app"
          isPressed={isKilled}
          onClick={() => phone.kill()}
        />
        {sound && (
          <span>
            Sound: {sound.name}
            <audio
              autoPlay
              loop={sound.isLooping}
              src={String(SOUND_FILES[sound.name])}
            />
          </span>
        )}
      </PanelGroup>
      {(['location', 'notifications'] as const).map(name => (
        <PanelGroup key={name} title={`Permission for ${name}`}>
          <PanelChoice
            options={PERMISSION_STATES}
            value={permissions[name]}
            onChange={state => phone.setPermission(name, state)}
          />
        </PanelGroup>
      ))}
    </>
  );
}
