import type { Account } from '../../protocol/account';
import type { EpochRange, VehicleDataSnapshot } from '../domain/vehicleData/vehicleDataSnapshot';

/** The vehicle-data service. A failed request rejects with a `BackendError`. */
export interface VehicleData {
  /** The address to which the owner's logger posts snapshots. */
  readonly uploadUrl: string;
  requestSignInCode(email: string): Promise<void>;
  signIn(email: string, code: string): Promise<Account>;
  signOut(): Promise<void>;
  getAccount(): Promise<Account>;
  /** Revokes the previous key. The returned key cannot be read again. */
  createUploadKey(): Promise<string>;
  revokeUploadKey(): Promise<void>;
  /** Ordered by `epochMs`. */
  listSnapshots(range: EpochRange): Promise<VehicleDataSnapshot[]>;
}
