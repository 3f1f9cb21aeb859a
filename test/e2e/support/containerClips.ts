import { globSync } from 'tinyglobby';
import type { App } from './launchApp';

/** Returns the paths of the clips that are copied into the library. */
export function listContainerClips(app: App) {
  return globSync('events/**/*.mp4', { cwd: app.containerDirectory });
}
