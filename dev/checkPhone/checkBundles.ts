import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { runExpo } from './runExpo';

const PLATFORMS = ['ios', 'android'];
/** Proves that the source map names files in the form that `FORBIDDEN_SOURCE_PATTERN` expects. */
const REQUIRED_SOURCE = '/src/adapters/createPhoneServices.ts';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|server|benchmarks|config)\/|^\/src\/.*\.test\.tsx?$/;

/** The Hermes compiler has no build for Linux on Arm. */
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

function listBundledSources(outputDirectory: string, platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const mapNames = readdirSync(bundleDirectory).filter((name) => name.endsWith('.map'));
  return mapNames.flatMap((name) => {
    const sourceMap = JSON.parse(readFileSync(path.join(bundleDirectory, name), 'utf8')) as {
      sources: string[];
    };
    return sourceMap.sources;
  });
}

/** Exports the release bundle of each platform. Returns the violations. */
export async function checkBundles(outputDirectory: string): Promise<string[]> {
  await runExpo([
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);
  return PLATFORMS.flatMap((platform) => {
    const sources = listBundledSources(outputDirectory, platform);
    if (!sources.includes(REQUIRED_SOURCE)) return [`the ${platform} bundle lacks ${REQUIRED_SOURCE}`];
    const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
    return forbiddenSources.map((source) => `the ${platform} bundle contains ${source}`);
  });
}
