import 'react-native-get-random-values';

import {registerRootComponent} from 'expo';
import {DevSettings} from 'react-native';
import {getLocales} from 'react-native-localize';

import {createDevApp} from './createDevApp';
import type {DevControls} from './devControls';
import {FAILURE_NAMES} from './simulators/failures';

/** On a phone, React Native's dev menu takes the place of the preview's panel. */
function addDevMenuItems({simulation, loadSampleData}: DevControls): void {
  DevSettings.addMenuItem('Load sample data', loadSampleData);
  for (const name of FAILURE_NAMES) {
    DevSettings.addMenuItem(`Toggle ${name}`, () =>
      simulation.setFailure(name, !simulation.failures.getState()[name]),
    );
  }
}

registerRootComponent(
  createDevApp({
    languageTag: getLocales()[0].languageTag,
    onReady: addDevMenuItems,
  }),
);
