import type { EntitlementSource } from '../../src/services/billing';
import type { PhotoPermission } from '../../src/services/photoLibrary';

export type PreviewConfig = {
  fileServerUrl: string;
  dataDirectoryUri: string;
  sampleDrivePath: string;
  /** The directory that the picker shows first. */
  initialPickerPath: string;
  backendUrl: string | null;
  /** The hubs that discovery finds. */
  hubUrls: string[];
  isLocalNetworkDenied?: boolean;
  /** Selects the container. By default each browser profile generates its own. */
  containerId?: string;
  /** What the fake store's account owns before any purchase. */
  ownedSource?: EntitlementSource;
  photoPermission?: PhotoPermission;
  /** Added to the system time. */
  clockOffsetMs?: number;
};

/** End-to-end tests define `window.previewConfig`; `npm run dev` sets the environment variable. */
export function readPreviewConfig(): PreviewConfig {
  const injectedConfig = (window as { previewConfig?: PreviewConfig }).previewConfig;
  const configText = process.env.EXPO_PUBLIC_PREVIEW_CONFIG;
  if (injectedConfig) return injectedConfig;
  if (!configText)
    throw new Error('EXPO_PUBLIC_PREVIEW_CONFIG is not set: start the preview with `npm run dev`');
  return JSON.parse(configText) as PreviewConfig;
}
