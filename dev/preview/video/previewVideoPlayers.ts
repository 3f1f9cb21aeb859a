import type { VideoPlayers } from '../../../src/services/videoPlayers';

// PENDING: the owner of this file implements it.
export const createPreviewVideoPlayers: () => VideoPlayers = () => ({}) as VideoPlayers;
