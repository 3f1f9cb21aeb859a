import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { REPOSITORY_ROOT } from '../paths';

type AutolinkingResult = { modules: { packageName: string }[] };

function listLinkedPackages(platform: string): string[] {
  const commandArguments = [
    require.resolve('expo/bin/autolinking'),
    'resolve',
    '--platform',
    platform,
    '--json',
  ];
  const output = execFileSync(process.execPath, commandArguments, { cwd: REPOSITORY_ROOT, encoding: 'utf8' });
  return (JSON.parse(output) as AutolinkingResult).modules.map((linkedModule) => linkedModule.packageName);
}

export function checkAutolinking(): string[] {
  const moduleNames = readdirSync(path.join(REPOSITORY_ROOT, 'modules'), { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);
  return ['apple', 'android'].flatMap((platform) => {
    const linkedNames = listLinkedPackages(platform);
    const unlinkedNames = moduleNames.filter((name) => !linkedNames.includes(name));
    return unlinkedNames.map((name) => `module ${name} is not linked on platform ${platform}`);
  });
}

function readMedia3Version(packageDirectory: string): string {
  const gradlePath = path.join(REPOSITORY_ROOT, packageDirectory, 'android/build.gradle');
  const version = /androidxMedia3Version = "(.+)"/.exec(readFileSync(gradlePath, 'utf8'))?.[1];
  if (!version) throw new Error(`${gradlePath} does not define androidxMedia3Version`);
  return version;
}

export function checkMedia3Version(): string[] {
  const expectedVersion = readMedia3Version('node_modules/expo-video');
  const actualVersion = readMedia3Version('modules/video-exporter');
  if (actualVersion === expectedVersion) return [];
  return [`video-exporter uses Media3 ${actualVersion} and expo-video uses ${expectedVersion}`];
}
