import type {ProtocolDefinition} from '../TransportLink';
import {KoggerSession} from './KoggerSession';

export const KOGGER_PROTOCOL: ProtocolDefinition = {
  createSession: context => new KoggerSession(context),
};
