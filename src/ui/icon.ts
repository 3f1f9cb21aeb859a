import type { ComponentType } from 'react';

/** A Lucide icon, or an own symbol with the same props. */
export type Icon = ComponentType<{ size?: number; color?: string; fill?: string; strokeWidth?: number }>;
