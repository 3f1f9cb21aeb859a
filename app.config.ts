// Expo compiles only this file. tsx compiles the TypeScript files that it imports.
import 'tsx/cjs';
import { parseBuildEnvironment } from './config/buildEnvironment';
import { createAppConfig } from './config/createAppConfig';

export default createAppConfig(parseBuildEnvironment(process.env, 'release'));
