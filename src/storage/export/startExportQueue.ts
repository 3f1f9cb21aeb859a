import type { Unsubscribe } from '../../services/device';
import type { AppStore } from '../appStore';

// PENDING: the owner of this file implements it.
export const startExportQueue: (store: AppStore) => Unsubscribe = () => () => undefined;
