import { StorageError } from '../files/storageError';

export type HubCredentials = { username: string; password: string };

export function createAuthorizationHeaders(credentials: HubCredentials | null): Record<string, string> {
  if (!credentials) return {};
  const bytes = new TextEncoder().encode(`${credentials.username}:${credentials.password}`);
  return { Authorization: `Basic ${btoa(String.fromCharCode(...bytes))}` };
}

export function createStatusError(status: number, url: string): StorageError {
  const code =
    status === 401 || status === 403 ? 'accessDenied' : status === 404 ? 'notFound' : 'inputOutput';
  return new StorageError(code, `url ${url} returned the status ${status}`);
}
