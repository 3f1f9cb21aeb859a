import type { VideoExporter } from '../../../src/services/videoExporter';

// PENDING: the owner of this file implements it.
export const createWebCodecsVideoExporter: (
  files: import('../../../src/services/containerFiles').ContainerFiles,
) => VideoExporter = () => ({}) as VideoExporter;
