import type { HubNetwork } from '../../services/hubNetwork';

// PENDING: the owner of this file implements it.
export const createPhoneHubNetwork: (
  files: import('../../services/containerFiles').ContainerFiles,
) => HubNetwork = () => ({}) as HubNetwork;
