import type { HubNetwork } from '../../../src/services/hubNetwork';

// PENDING: the owner of this file implements it.
export const createPreviewHubNetwork: (
  files: import('../../../src/services/containerFiles').ContainerFiles,
  discoverableHubUrls: readonly string[],
) => HubNetwork = () => ({}) as HubNetwork;
