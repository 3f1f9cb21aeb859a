import { z } from 'zod';

const buildSettingsSchema = z.object({
  backendUrl: z.string().optional(),
  supportUrl: z.string().optional(),
  hasGoogleMapsKey: z.boolean(),
  /** An App Store customer whose first build number is lower than this one has Pro. */
  legacyCutoffBuildNumber: z.number().optional(),
  /** The owner of this store product has Pro. */
  legacyProductId: z.string().optional(),
});

/** The app config derives these from the build's environment and embeds them as `extra.buildSettings`. */
export type BuildSettings = z.infer<typeof buildSettingsSchema>;

export function parseEmbeddedSettings(embeddedValue: unknown): BuildSettings {
  return buildSettingsSchema.parse(embeddedValue);
}
