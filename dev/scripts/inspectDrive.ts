// Prints, as JSON, what the app's import and analysis code finds in a directory.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createDriveReport } from '../node/createDriveReport';

async function inspectDrive(directoryArgument: string | undefined): Promise<void> {
  if (!directoryArgument) throw new Error('Usage: npm run inspect -- <directory>');
  // npm changes to the project's root, and INIT_CWD is where the command was typed.
  const driveDirectory = path.resolve(process.env.INIT_CWD ?? '', directoryArgument);
  const containerDirectory = await mkdtemp(path.join(tmpdir(), 'dashcam-inspect-'));
  try {
    console.log(JSON.stringify(await createDriveReport(driveDirectory, containerDirectory), null, 2));
  } finally {
    await rm(containerDirectory, { recursive: true, force: true });
  }
}

inspectDrive(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
