import { createPhoneServices } from './src/adapters/createPhoneServices';
import { registerApp } from './src/adapters/registerApp';

registerApp(createPhoneServices());
