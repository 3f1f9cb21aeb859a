import { parseBuildEnvironment } from '../config/buildEnvironment';
import { createRuntimeConfig } from '../config/createAppConfig';
import { parseEmbeddedSettings } from '../src/adapters/buildSettings';

test('treats empty variables as unset', () => {
  expect(parseBuildEnvironment({ BACKEND_URL: '', BUILD_NUMBER: '' }, 'release')).toEqual({
    APP_IDENTIFIER: 'com.example.dashcamviewer',
    BUILD_NUMBER: 1,
  });
});

test('accepts a cleartext loopback backend only in development', () => {
  const variables = { BACKEND_URL: 'http://127.0.0.1:8080' };

  expect(parseBuildEnvironment(variables, 'development').BACKEND_URL).toBe('http://127.0.0.1:8080');
  expect(() => parseBuildEnvironment(variables, 'release')).toThrow(/https:\/\/.*\n.*BACKEND_URL/);
});

test('refuses a cleartext backend on another host in development', () => {
  expect(() => parseBuildEnvironment({ BACKEND_URL: 'http://backend.example' }, 'development')).toThrow(
    /loopback.*\n.*BACKEND_URL/,
  );
});

test.each([
  ['APP_IDENTIFIER', 'viewer'],
  ['BUILD_NUMBER', '1.5'],
  ['BACKEND_URL', 'backend.example'],
  ['SUPPORT_URL', 'ftp://support.example'],
])('names %s when its value is %s', (name, value) => {
  expect(() => parseBuildEnvironment({ [name]: value }, 'release')).toThrow(name);
});

test('accepts a legacy cutoff up to the build number', () => {
  const parseCutoff = (cutoff) =>
    parseBuildEnvironment({ BUILD_NUMBER: '200', LEGACY_CUTOFF_BUILD_NUMBER: cutoff }, 'release');

  expect(parseCutoff('200').LEGACY_CUTOFF_BUILD_NUMBER).toBe(200);
  expect(() => parseCutoff('201')).toThrow('must not exceed BUILD_NUMBER');
});

test('embeds the settings that the app reads, without the Maps key', () => {
  const variables = {
    BACKEND_URL: 'https://backend.example',
    SUPPORT_URL: 'mailto:help@support.example',
    GOOGLE_MAPS_API_KEY: 'key',
  };
  const config = JSON.parse(JSON.stringify(createRuntimeConfig(parseBuildEnvironment(variables, 'release'))));

  expect(parseEmbeddedSettings(config.extra.buildSettings)).toEqual({
    backendUrl: 'https://backend.example',
    supportUrl: 'mailto:help@support.example',
    hasGoogleMapsKey: true,
  });
});
