import type { VehicleData } from '../src/services/vehicleData';

// PENDING: the owner of this file implements it.
export const createFakeVehicleData: () => VehicleData = () => ({}) as VehicleData;
