import type {PropsWithChildren, ReactElement, ReactNode} from 'react';

import {EditButton} from '../generic/buttons/EditButton';
import {useLayout} from '../generic/hooks/useLayout';
import {Screen} from '../generic/layout/Screen';
import {MapCard, type MapCardProps} from './MapCard';

interface DetailScreenProps {
  title: string;
  editLabel: string;
  onEdit(): void;
  /** Goes between the title and the map. */
  header?: ReactNode;
  /** Null when the record has no position. */
  map: MapCardProps | null;
  footer?: ReactNode;
}

/** The page of one record. Its map is a card in portrait, and half the screen in landscape. */
export function DetailScreen({
  title,
  editLabel,
  onEdit,
  header,
  map,
  footer,
  children,
}: PropsWithChildren<DetailScreenProps>): ReactElement {
  const {isLandscape, isShort} = useLayout();
  return (
    <Screen
      title={title}
      actions={<EditButton accessibilityLabel={editLabel} onPress={onEdit} />}
      aside={map && isLandscape && <MapCard {...map} isPane />}
      isFooterAside={isShort && map !== null}
      footer={footer}>
      {header}
      {map && !isLandscape && <MapCard {...map} />}
      {children}
    </Screen>
  );
}
