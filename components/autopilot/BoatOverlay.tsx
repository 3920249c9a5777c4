import type {ReactElement} from 'react';

import {HomeConfirmationSheet} from './HomeConfirmationSheet';
import {ReturnSheet} from './ReturnSheet';
import {SendBoatSheet} from './SendBoatSheet';
import {useBoatAnnouncements} from './useBoatAnnouncements';

/** Mounted once, so the sheets stay open when rotation remounts the button that opened them. */
export function BoatOverlay(): ReactElement {
  useBoatAnnouncements();
  return (
    <>
      <HomeConfirmationSheet />
      <SendBoatSheet />
      <ReturnSheet />
    </>
  );
}
