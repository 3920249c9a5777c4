import type {ReactElement} from 'react';

import {MissedPassesSheet} from './MissedPassesSheet';
import {ReturnSheet} from './ReturnSheet';
import {SendBoatSheet} from './SendBoatSheet';
import {useBoatAnnouncements} from './useBoatAnnouncements';

/** Mounted once, so the sheets stay open when rotation remounts the button that opened them. */
export function BoatOverlay(): ReactElement {
  useBoatAnnouncements();
  return (
    <>
      <MissedPassesSheet />
      <SendBoatSheet />
      <ReturnSheet />
    </>
  );
}
