import { rmSync } from 'node:fs';
import path from 'node:path';
import { checkBundles } from '../checkPhone/checkBundles';
import { checkAutolinking, checkMedia3Version } from '../checkPhone/checkLocalModules';
import { checkNativeProjects } from '../checkPhone/checkNativeProjects';
import { BUILD_DIRECTORY } from '../paths';

const PROJECT_DIRECTORY = path.join(BUILD_DIRECTORY, 'phone-project');
const BUNDLE_DIRECTORY = path.join(BUILD_DIRECTORY, 'phone-bundles');

async function checkPhone(): Promise<void> {
  rmSync(PROJECT_DIRECTORY, { recursive: true, force: true });
  const violations = [
    ...checkMedia3Version(),
    ...checkAutolinking(),
    ...(await checkNativeProjects(PROJECT_DIRECTORY)),
  ];
  // Metro and the linters would otherwise read the copied sources.
  rmSync(PROJECT_DIRECTORY, { recursive: true });
  violations.push(...(await checkBundles(BUNDLE_DIRECTORY)));

  if (violations.length > 0) throw new Error(`The phone build has violations:\n${violations.join('\n')}`);
  console.log('The native projects, local modules and bundles are as expected. No native code was compiled.');
}

checkPhone().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
