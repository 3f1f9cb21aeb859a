import { z } from 'zod';
import { createRecordAtom } from '../records/singleRecord';

export const mapPreferencesAtom = createRecordAtom(
  { name: 'mapPreferences', schema: z.object({ isImageryShown: z.boolean() }) },
  { isImageryShown: true },
);
