import {type ReactElement, useState} from 'react';
import {v4 as createUuid} from 'uuid';

import {createEmptyCatch} from '../../../../models/catchRecord';
import {useServices} from '../../../generic/hooks/useServices';
import {CatchEditor} from './CatchEditor';

export function CatchAddScreen(): ReactElement {
  const {catchLog, currentWater} = useServices();
  const [initial] = useState(() => ({
    ...createEmptyCatch(createUuid(), Date.now()),
    waterId: currentWater.store.getState().waterId,
  }));
  return (
    <CatchEditor initial={initial} onSave={record => catchLog.add(record)} />
  );
}
