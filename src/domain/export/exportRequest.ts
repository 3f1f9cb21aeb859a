import { z } from 'zod';
import { projectSchema } from '../edit/project';

const exportPartSchema = z.object({
  eventId: z.string(),
  /** Set when a job is queued, so that a later merge, split or import does not change its footage. */
  sourceEventIds: z.array(z.string()).min(1).optional(),
  project: projectSchema,
});

/** The parts play back to back. Their projects have the same orientation. */
export const exportRequestSchema = z.object({
  title: z.string(),
  parts: z.array(exportPartSchema).min(1),
});

export type ExportPart = z.infer<typeof exportPartSchema>;
export type ExportRequest = z.infer<typeof exportRequestSchema>;

export function getRequestOrientation({ parts }: ExportRequest): 'portrait' | 'landscape' {
  return (parts[0] as ExportPart).project.orientation;
}
