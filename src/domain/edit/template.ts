import { z } from 'zod';
import { projectStyleSchema } from './projectStyle';

export const MAX_TEMPLATE_NAME_LENGTH = 40;

const templateNameSchema = z.string().trim().min(1).max(MAX_TEMPLATE_NAME_LENGTH);

/** Holds no footage, time or geographic position, so it can be synced. */
export const templateSchema = projectStyleSchema.extend({
  id: z.string(),
  name: templateNameSchema,
  /** Epoch milliseconds. */
  updatedAt: z.number(),
  /** A tombstone, as for annotations. */
  deleted: z.boolean(),
});

export type Template = z.infer<typeof templateSchema>;
