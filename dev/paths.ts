import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '..');
export const BUILD_DIRECTORY = path.join(REPOSITORY_ROOT, 'build');
export const SAMPLE_DRIVE_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev/sampleDrive');
export const PREVIEW_PROJECT_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev/preview');
export const PREVIEW_BUILD_DIRECTORY = path.join(BUILD_DIRECTORY, 'preview');
