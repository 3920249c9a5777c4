import {runInThisContext} from 'node:vm';

/** Node's own `fetch`, from outside the Jest sandbox, where the Expo preset replaces it with a stub. */
export const nodeFetch: typeof fetch = runInThisContext('fetch');
