import { SOURCE_KINDS, type SourceKind } from './eventSummary';

/** The kind is part of the id, so that it is known even if the source's record is gone. */
export function createRootId(kind: SourceKind, randomId: string): string {
  return `${kind}-${randomId}`;
}

/** Returns null for the container. */
export function getRootKind(rootId: string): SourceKind | null {
  return SOURCE_KINDS.find((kind) => rootId.startsWith(`${kind}-`)) ?? null;
}
