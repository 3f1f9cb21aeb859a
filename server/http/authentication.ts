import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ApiError } from '../apiError';
import type { Database } from '../database';
import { findDeviceByToken, type Device } from '../repositories/devices';
import { createNotLinkedError } from '../repositories/syncGroups';

export function getBearerToken(request: FastifyRequest): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new ApiError('invalid_token', 'The Authorization header must be "Bearer <token>"');
  return token;
}

/** Authenticates every route of `app` and its plugins before the body is read. */
export function requireDeviceToken(app: FastifyInstance, database: Database): void {
  app.decorateRequest('device', null);
  app.addHook('onRequest', async (request) => {
    const device = await findDeviceByToken(database, getBearerToken(request));
    if (!device) throw new ApiError('invalid_token', 'The device token is unknown');
    request.setDecorator('device', device);
  });
}

export function getDevice(request: FastifyRequest): Device {
  return request.getDecorator<Device>('device');
}

export function getLinkedDevice(request: FastifyRequest): {
  id: string;
  groupId: string;
  lastSequence: number;
} {
  const { id, groupId, lastSequence } = getDevice(request);
  if (groupId === null || lastSequence === null) throw createNotLinkedError();
  return { id, groupId, lastSequence };
}

export function getAccountId(request: FastifyRequest): string {
  const { accountId } = getDevice(request);
  if (accountId === null) throw new ApiError('sign_in_required', 'The device is not signed in');
  return accountId;
}
