// PENDING: the owner of this file defines the interface.
export type VehicleData = object;
