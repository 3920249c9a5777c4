import type {DeviceServices} from '../connection';
import type {CoreServices} from '../core';
import {AreaEditor} from './AreaEditor';

export interface AreaServices {
  areaEditor: AreaEditor;
}

export function createAreaServices(
  services: CoreServices & DeviceServices,
): AreaServices {
  const {disposer, records} = services;
  const areaEditor = new AreaEditor(services);
  disposer.add(() => areaEditor.stopTrace());
  disposer.add(
    records.onChange(kind => {
      if (kind === 'waters') {
        void areaEditor.discardIfOrphaned();
      }
    }),
  );
  return {areaEditor};
}
