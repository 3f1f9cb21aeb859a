import { createPhoneServices } from '../../src/adapters/createPhoneServices';
import { registerApp } from '../../src/adapters/registerApp';
import { createFakeBilling } from '../fakeBilling';
import { createFakeVehicleData } from '../fakeVehicleData';

registerApp({ ...createPhoneServices(), billing: createFakeBilling(), vehicleData: createFakeVehicleData() });
