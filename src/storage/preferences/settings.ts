import { atom } from 'jotai';
import { z } from 'zod';
import type { DisplayFormat } from '../../domain/format/displayFormat';
import { getServices } from '../../services/services';
import { createRecordAtom } from '../records/singleRecord';

const settingsSchema = z.object({
  /** Null follows the phone's region, as do `temperatureUnit` and `hourCycle`. */
  distanceUnit: z.enum(['mile', 'kilometer']).nullable(),
  temperatureUnit: z.enum(['fahrenheit', 'celsius']).nullable(),
  hourCycle: z.enum(['12', '24']).nullable(),
  /** Mirrors the back camera and both repeaters. */
  areRearCamerasMirrored: z.boolean(),
  /** Shown in the version badge where vehicle data has no version. Empty hides the badge. */
  assistVersion: z.string(),
  defaultHandles: z.array(z.string()),
  exportResolution: z.enum(['720p', '1080p', '4k']),
  exportFrameRate: z.union([z.literal(30), z.literal(60)]),
});

export type Settings = z.infer<typeof settingsSchema>;

const storedSettingsAtom = createRecordAtom<Settings>(
  { name: 'settings', schema: settingsSchema },
  {
    distanceUnit: null,
    temperatureUnit: null,
    hourCycle: null,
    areRearCamerasMirrored: false,
    assistVersion: '',
    defaultHandles: [],
    exportResolution: '1080p',
    exportFrameRate: 30,
  },
);

export const settingsAtom = atom(
  (get) => get(storedSettingsAtom),
  (get, set, changes: Partial<Settings>) =>
    set(storedSettingsAtom, { ...get(storedSettingsAtom), ...changes }),
);

export const displayFormatAtom = atom((get): DisplayFormat => {
  const settings = get(settingsAtom);
  const regionalFormat = getServices(get).device.getRegionalFormat();
  return {
    distanceUnit: settings.distanceUnit ?? regionalFormat.distanceUnit,
    temperatureUnit: settings.temperatureUnit ?? regionalFormat.temperatureUnit,
    hourCycle: settings.hourCycle ?? regionalFormat.hourCycle,
  };
});
