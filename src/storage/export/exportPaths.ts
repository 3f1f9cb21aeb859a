import type { ExportJob } from '../../domain/export/exportJob';
import { convertEpochToLocalMs, toLocalTimestamp } from '../../domain/time/localTimestamp';

/** Each holds one directory per job id. */
export const OUTPUT_ROOT = 'exports';
export const WORK_ROOT = 'temporary/export';

export function getOutputDirectory(jobId: string): string {
  return `${OUTPUT_ROOT}/${jobId}`;
}

export function getWorkDirectory(jobId: string): string {
  return `${WORK_ROOT}/${jobId}`;
}

/** Recipients see the name, so it holds the time of the export and not the title, which can name a street. */
export function getOutputPath({ id, createdAt }: ExportJob): string {
  const timestamp = toLocalTimestamp(convertEpochToLocalMs(createdAt));
  return `${getOutputDirectory(id)}/Dashcam_${timestamp.replace('T', '_').replaceAll(':', '-')}.mp4`;
}
