import type { VehicleData } from '../../services/vehicleData';

// PENDING: the owner of this file implements it.
export const createBackendVehicleData: (
  backend: import('../../services/backend').Backend,
) => VehicleData = () => ({}) as VehicleData;
