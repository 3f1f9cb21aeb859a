import { z } from 'zod';

export const MAX_DEVICE_NAME_LENGTH = 60;
export const MAX_LINKED_DEVICE_COUNT = 20;

/** Crockford's Base32. Eight characters hold 40 bits. */
export const PAIRING_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const PAIRING_CODE_LENGTH = 8;

/** Ignores case, spaces and hyphens, and reads the letters O, I and L as the digits they resemble. */
export const pairingCodeSchema = z
  .string()
  .max(32)
  .overwrite((text) => text.toUpperCase().replace(/[\s-]/g, '').replace(/O/g, '0').replace(/[IL]/g, '1'))
  .regex(new RegExp(`^[${PAIRING_CODE_ALPHABET}]{${PAIRING_CODE_LENGTH}}$`));

export const deviceTokenResponseSchema = z.object({ token: z.string() });

export const enableSyncRequestSchema = z.object({
  deviceName: z
    .string()
    .min(1)
    .max(MAX_DEVICE_NAME_LENGTH)
    .regex(/^\P{Cc}*$/u, 'must not contain control characters'),
});

export const pairingCodeResponseSchema = z.object({ code: z.string() });

export const pairingRequestSchema = z.object({ code: pairingCodeSchema });

export const linkedDeviceSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  linkedAt: z.int().describe('Epoch milliseconds'),
  isCurrent: z.boolean(),
});

export type LinkedDevice = z.infer<typeof linkedDeviceSchema>;

export const linkedDeviceListSchema = z.object({ devices: z.array(linkedDeviceSchema) });

export const linkedDeviceParamsSchema = linkedDeviceSchema.pick({ id: true });

export const dataDeletionQuerySchema = z.object({
  scope: z.enum(['sync', 'all']).describe('`all` includes the vehicle data and requires a signed-in device.'),
});

export type DataDeletionScope = z.infer<typeof dataDeletionQuerySchema>['scope'];
