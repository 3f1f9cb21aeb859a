import { atom, useAtom } from 'jotai';
import { useWindowClass } from '../ui/useWindowClass';

const isSidebarCollapsedAtom = atom(false);

export type LibrarySidebarState = {
  /** True if the window has room for the library beside the player. */
  isAvailable: boolean;
  isVisible: boolean;
  toggle: () => void;
};

/** Set by the player while a camera fills the window. */
export const isPlayerFullscreenAtom = atom(false);

export function useLibrarySidebar(): LibrarySidebarState {
  const [isCollapsed, setIsCollapsed] = useAtom(isSidebarCollapsedAtom);
  const isAvailable = useWindowClass() === 'wide';
  return { isAvailable, isVisible: isAvailable && !isCollapsed, toggle: () => setIsCollapsed(!isCollapsed) };
}
