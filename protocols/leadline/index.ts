import type {ProtocolDefinition} from '../TransportLink';
import {LEADLINE_BLE_PROFILE} from './endpoints';
import {LeadlineSession} from './LeadlineSession';

export const LEADLINE_PROTOCOL: ProtocolDefinition = {
  bleProfile: LEADLINE_BLE_PROFILE,
  createSession: context => new LeadlineSession(context),
};
