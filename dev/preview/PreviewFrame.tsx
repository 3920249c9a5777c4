import {type ReactElement, useEffect, useState} from 'react';
import {useWindowDimensions} from 'react-native';

import type {DevControls} from '../devControls';
import {DevPanel} from './DevPanel';
import {LockScreen} from './LockScreen';
import {PanelChoice, PanelGroup} from './PanelControls';
import {READY_EVENT} from './publishControls';

const DEVICE_SIZES = {
  phone: [390, 844],
  smallPhone: [360, 640],
  tablet: [820, 1180],
};
const LANGUAGE_TAGS = [
  'en-GB',
  'en-US',
  'de-DE',
  'fr-FR',
  'it-IT',
  'es-ES',
  'nl-NL',
];
const PANEL_WIDTH = 340;
const BEZEL_WIDTH = 10;
const PAGE_MARGIN = 72;

type DeviceName = keyof typeof DEVICE_SIZES;

export function PreviewFrame(): ReactElement {
  const [deviceName, setDeviceName] = useState<DeviceName>('phone');
  const [orientation, setOrientation] = useState('portrait');
  const [languageTag, setLanguageTag] = useState(LANGUAGE_TAGS[0]);
  const [controls, setControls] = useState<DevControls | null>(null);

  useEffect(() => {
    const storeControls = (event: Event): void =>
      setControls((event as CustomEvent<DevControls>).detail);
    window.addEventListener(READY_EVENT, storeControls);
    return () => window.removeEventListener(READY_EVENT, storeControls);
  }, []);

  const page = useWindowDimensions();
  const [shortSide, longSide] = DEVICE_SIZES[deviceName];
  const [width, height] =
    orientation === 'portrait' ? [shortSide, longSide] : [longSide, shortSide];
  const scale = Math.min(
    1,
    (page.width - PANEL_WIDTH - PAGE_MARGIN) / width,
    (page.height - PAGE_MARGIN) / height,
  );
  const screenStyle = {
    width,
    height,
    borderWidth: BEZEL_WIDTH,
    transform: `scale(${scale})`,
  };

  return (
    <div className="preview">
      <main>
        <iframe
          title="Leadline"
          src={`/?app&language=${languageTag}`}
          style={screenStyle}
        />
        {controls && <LockScreen phone={controls.phone} style={screenStyle} />}
      </main>
      <aside style={{width: PANEL_WIDTH}}>
        <h1>Leadline preview</h1>
        <PanelGroup title="Screen">
          <PanelChoice
            options={Object.keys(DEVICE_SIZES) as DeviceName[]}
            value={deviceName}
            onChange={setDeviceName}
          />
          <PanelChoice
            options={['portrait', 'landscape']}
            value={orientation}
            onChange={setOrientation}
          />
          <PanelChoice
            options={LANGUAGE_TAGS}
            value={languageTag}
            onChange={setLanguageTag}
          />
        </PanelGroup>
        {controls && <DevPanel controls={controls} />}
      </aside>
    </div>
  );
}
