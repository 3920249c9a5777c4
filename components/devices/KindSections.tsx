import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {DeviceKind} from '../../models/device';
import {Columns} from '../generic/layout/Columns';
import {Section} from '../generic/layout/Section';

interface KindSectionsProps {
  kinds: readonly DeviceKind[];
  renderRows(kind: DeviceKind): ReactNode;
}

/** Boats and sonar under their headings, side by side in landscape. */
export function KindSections({
  kinds,
  renderRows,
}: KindSectionsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Columns>
      {kinds.map(kind => (
        <Section key={kind} title={t(`devices.kindGroups.${kind}`)}>
          {renderRows(kind)}
        </Section>
      ))}
    </Columns>
  );
}
