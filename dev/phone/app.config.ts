// Expo compiles only this file. tsx compiles the TypeScript files that it imports.
import 'tsx/cjs';
import { parseBuildEnvironment } from '../../config/buildEnvironment';
import { createRuntimeConfig } from '../../config/createAppConfig';

export default createRuntimeConfig(parseBuildEnvironment(process.env, 'development'));
