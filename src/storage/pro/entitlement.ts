import { atom } from 'jotai';
import { z } from 'zod';
import { createRecordAtom } from '../records/singleRecord';

const entitlementSchema = z.object({
  source: z.enum(['purchase', 'legacy', 'none']),
  /** Epoch milliseconds of the store's last answer. */
  verifiedAt: z.number().nullable(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

/** The cached answer of the store, so that Pro works offline. */
export const entitlementAtom = createRecordAtom<Entitlement>(
  { name: 'entitlement', schema: entitlementSchema },
  { source: 'none', verifiedAt: null },
);

export const isProAtom = atom((get) => get(entitlementAtom).source !== 'none');
