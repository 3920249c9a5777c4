import type {ReactElement} from 'react';

import {useServices} from '../../../generic/hooks/useServices';
import type {RootScreenProps} from '../../../navigation';
import {RecordLoader} from '../../RecordLoader';
import {CatchEditor} from './CatchEditor';

export function CatchEditScreen({
  route: {params},
}: RootScreenProps<'CatchEdit'>): ReactElement {
  const {catchLog} = useServices();
  return (
    <RecordLoader kind="catches" id={params.id}>
      {record => (
        <CatchEditor
          initial={record}
          onSave={edited => catchLog.save(edited)}
        />
      )}
    </RecordLoader>
  );
}
