import type { Getter, Setter } from 'jotai';

/** An `AppStore`, or the `get` and `set` of an action atom. */
export type StoreAccess = { get: Getter; set: Setter };
