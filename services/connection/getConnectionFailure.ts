import {
  ConnectionError,
  type ConnectionFailure,
} from '../../models/connectionError';

export function getConnectionFailure(error: unknown): ConnectionFailure {
  return error instanceof ConnectionError ? error.failure : 'unreachable';
}
