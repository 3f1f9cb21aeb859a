import { createExpoVideoPlayers } from '../../../src/adapters/video/expoVideoPlayers';
import type { VideoPlayers } from '../../../src/services/videoPlayers';

export function createPreviewVideoPlayers(): VideoPlayers {
  return createExpoVideoPlayers();
}
