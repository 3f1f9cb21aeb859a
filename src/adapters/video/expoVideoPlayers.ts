import type { VideoPlayers } from '../../services/videoPlayers';

// PENDING: the owner of this file implements it.
export const createExpoVideoPlayers: () => VideoPlayers = () => ({}) as VideoPlayers;
