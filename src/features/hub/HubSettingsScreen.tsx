import type { ReactNode } from 'react';

// PENDING: the owner of this file builds the screen.
export function HubSettingsScreen(): ReactNode {
  return null;
}
