import {createContext, useContext} from 'react';
import {createStore, type StoreApi} from 'zustand';

import type {Position} from '../../models/position';
import type {Spot} from '../../models/spot';
import type {ReturnPlan} from '../../models/trail';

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

export type SendBoatTarget = Pick<Spot, 'name' | 'lat' | 'lon'>;

export interface SpotDraft {
  position: Position;
  depthM: number | null;
  /** Where the position came from; the sheet names it. */
  source: 'boat' | 'sonar' | 'phone' | 'map' | 'ping';
}

/** The app-wide overlays that any component can open. */
export interface OverlayState {
  toast: (Toast & {id: number}) | null;
  confirmation: (Confirmation & {resolve(isConfirmed: boolean): void}) | null;
  spotDraft: SpotDraft | null;
  /** A Return that waits for the user's confirmation. */
  returnPlan: ReturnPlan | null;
  sendBoatTarget: SendBoatTarget | null;
  /** The choices that the Send boat sheet opens with. */
  sendBoatDraft: {hopperIndex: number | null; returnAfter: boolean};
  /** The open sheets, from the lowest to the topmost. */
  sheetIds: string[];
}

export function createOverlayStore(): StoreApi<OverlayState> {
  return createStore<OverlayState>(() => ({
    toast: null,
    confirmation: null,
    spotDraft: null,
    returnPlan: null,
    sendBoatTarget: null,
    sendBoatDraft: {hopperIndex: null, returnAfter: false},
    sheetIds: [],
  }));
}

export const OverlayContext = createContext(createOverlayStore());

export function useOverlayStore(): StoreApi<OverlayState> {
  return useContext(OverlayContext);
}
