import type {ReactElement} from 'react';

import {AimView} from '../../casting/AimView';
import type {RootScreenProps} from '../../navigation';
import {RecordLoader} from '../RecordLoader';

export function SpotAimScreen({
  route: {params},
}: RootScreenProps<'SpotAim'>): ReactElement {
  return (
    <RecordLoader kind="spots" id={params.id}>
      {spot => <AimView spot={spot} />}
    </RecordLoader>
  );
}
