import type { Archiver } from '../../../src/services/archiver';

// PENDING: the owner of this file implements it.
export const createPreviewArchiver: (
  files: import('../../../src/services/containerFiles').ContainerFiles,
) => Archiver = () => ({}) as Archiver;
