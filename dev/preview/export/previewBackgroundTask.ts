import type { BackgroundTask } from '../../../src/services/backgroundTask';

// PENDING: the owner of this file implements it.
export const createPreviewBackgroundTask: () => BackgroundTask = () => ({}) as BackgroundTask;
