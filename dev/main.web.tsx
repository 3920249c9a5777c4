import {LoadSkiaWeb} from '@shopify/react-native-skia/lib/module/web';
import {registerRootComponent} from 'expo';

import {PreviewFrame} from './preview/PreviewFrame';
import {publishControls} from './preview/publishControls';
import {simulateSafeArea} from './preview/simulateSafeArea';
import {publishTextControls} from './preview/textControls';

const parameters = new URLSearchParams(location.search);

async function startApp(): Promise<void> {
  // Skia's modules read CanvasKit when they are imported.
  await LoadSkiaWeb({locateFile: () => '/canvaskit.wasm'});
  const {createDevApp} = await import('./createDevApp');
  const languageTag = parameters.get('language') ?? navigator.language;
  registerRootComponent(createDevApp({languageTag, onReady: publishControls}));
  const root = document.getElementById('root')!;
  simulateSafeArea(root);
  publishTextControls(root);
}

// The frame shows the app in an iframe, which gives it a window of the device's size.
if (parameters.has('app')) {
  startApp();
} else {
  registerRootComponent(PreviewFrame);
}
