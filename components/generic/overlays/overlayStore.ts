import {createStoreContext} from '../hooks/createStoreContext';

export interface Toast {
  message: string;
  action?: {label: string; onPress(): void};
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

/** The app-wide overlays that any component can open. */
interface OverlayState {
  toast: (Toast & {id: number}) | null;
  confirmation: (Confirmation & {resolve(isConfirmed: boolean): void}) | null;
  /** The open sheets, from the lowest to the topmost. */
  sheetIds: string[];
  /** The focused screen is dark in the light theme too, and so are the sheets over it. */
  isOverInstrument: boolean;
}

export const [OverlayProvider, useOverlayStore] =
  createStoreContext<OverlayState>({
    toast: null,
    confirmation: null,
    sheetIds: [],
    isOverInstrument: false,
  });
