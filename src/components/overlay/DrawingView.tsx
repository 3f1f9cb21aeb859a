import { atom, useAtomValue, type Atom } from 'jotai';
import { useMemo, type ReactNode } from 'react';
import type { Size } from '../../domain/math/geometry';
import type { Drawing } from '../../domain/overlay/layer';
import { DrawCommandView } from './DrawCommandView';

type DrawingViewProps = Size & { drawing: Drawing; eventTimeAtom: Atom<number> };

/** Follows the event time, and renders only when `drawing` returns other commands. */
export function DrawingView({ drawing, eventTimeAtom, width, height }: DrawingViewProps): ReactNode {
  const commands = useAtomValue(
    useMemo(() => atom((get) => drawing(get(eventTimeAtom))), [drawing, eventTimeAtom]),
  );
  return <DrawCommandView commands={commands} width={width} height={height} />;
}
