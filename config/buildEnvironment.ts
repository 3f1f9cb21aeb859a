import { z } from 'zod';
import { assertBackendUrl } from '../src/adapters/backend/backendUrl';

export type BuildVariant = 'release' | 'development';

const buildNumberSchema = z.coerce.number().int().min(1);

/** Applies the client's own rule, because the client throws at launch. */
function isAcceptedBackendUrl(url: string): boolean {
  try {
    assertBackendUrl(url);
    return true;
  } catch {
    return false;
  }
}

const environmentSchema = z
  .object({
    APP_IDENTIFIER: z
      .string()
      .regex(/^[a-zA-Z][\w-]*(\.[a-zA-Z][\w-]*)+$/, 'must be in reverse domain notation')
      .default('com.example.dashcamviewer'),
    BUILD_NUMBER: buildNumberSchema.default(1),
    BACKEND_URL: z
      .string()
      .refine(isAcceptedBackendUrl, 'must be an https:// URL, or an http:// URL of a loopback host')
      .optional(),
    SUPPORT_URL: z
      .url({ protocol: /^(https|mailto)$/, error: 'must be an https:// or mailto: URL' })
      .optional(),
    GOOGLE_MAPS_API_KEY: z.string().optional(),
    LEGACY_CUTOFF_BUILD_NUMBER: buildNumberSchema.optional(),
    LEGACY_PRODUCT_ID: z.string().optional(),
  })
  .refine((values) => (values.LEGACY_CUTOFF_BUILD_NUMBER ?? 0) <= values.BUILD_NUMBER, {
    path: ['LEGACY_CUTOFF_BUILD_NUMBER'],
    error: 'must not exceed BUILD_NUMBER, or every new customer would have Pro',
  });

const SCHEMAS_BY_VARIANT = {
  development: environmentSchema,
  release: environmentSchema.refine((values) => values.BACKEND_URL?.startsWith('https://') ?? true, {
    path: ['BACKEND_URL'],
    error: 'must be an https:// URL outside development',
  }),
};

export type BuildEnvironment = z.infer<typeof environmentSchema>;

/** An empty variable counts as unset. Throws an error that names each invalid variable. */
export function parseBuildEnvironment(
  variables: Record<string, string | undefined>,
  variant: BuildVariant,
): BuildEnvironment {
  const setVariables = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  const result = SCHEMAS_BY_VARIANT[variant].safeParse(setVariables);
  if (!result.success) throw new Error(`Invalid build settings:\n${z.prettifyError(result.error)}`);
  return result.data;
}
