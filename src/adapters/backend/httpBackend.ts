import type { Backend } from '../../services/backend';

// PENDING: the owner of this file implements it.
export const createHttpBackend: (options: {
  baseUrl: string;
  secureStorage: import('../../services/secureStorage').SecureStorage;
  deviceName: string;
}) => Backend = () => ({}) as Backend;
