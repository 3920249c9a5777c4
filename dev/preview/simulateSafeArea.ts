import type {Metrics} from 'react-native-safe-area-context';

import {findComponents, type MountedComponent} from './reactTree';
import {getOverlap, getScreenInsets, hasNotch} from './screenInsets';

interface ProviderProps {
  onInsetsChange(event: {nativeEvent: Metrics}): void;
}

function findSafeAreaProviders(
  root: HTMLElement,
): MountedComponent<ProviderProps>[] {
  return findComponents<ProviderProps>(root, 'onInsetsChange');
}

function reportInsets(root: HTMLElement): void {
  const screen = {width: innerWidth, height: innerHeight};
  for (const {view, props} of findSafeAreaProviders(root)) {
    const {x, y, width, height} = view.getBoundingClientRect();
    const frame = {x, y, width, height};
    props.onInsetsChange({
      nativeEvent: {frame, insets: getOverlap(frame, screen)},
    });
  }
}

/** index.html has the styles. */
function updateSystemBars(systemBars: HTMLElement): void {
  const screen = {width: innerWidth, height: innerHeight};
  systemBars.classList.toggle('notched', hasNotch(screen));
  systemBars.style.setProperty('--top', `${getScreenInsets(screen).top}px`);
}

/**
 * Gives the app in `root` a phone's insets and draws the system bars over it.
 * On a phone each `SafeAreaProvider` measures its own overlap with the unsafe
 * area. The library's web version does not, so this sends those measurements.
 */
export function simulateSafeArea(root: HTMLElement): void {
  const systemBars = document.createElement('div');
  systemBars.className = 'system-bars';
  systemBars.innerHTML =
    '<div class="status-bar"></div><div class="notch"></div><div class="home-bar"></div>';

  const resizeObserver = new ResizeObserver(() => {
    updateSystemBars(systemBars);
    reportInsets(root);
  });
  // A provider appends an element to the body when it mounts.
  new MutationObserver(() => {
    resizeObserver.disconnect();
    for (const {view} of findSafeAreaProviders(root)) {
      resizeObserver.observe(view);
    }
  }).observe(document.body, {childList: true});
  document.body.append(systemBars);
}
