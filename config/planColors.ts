import { DARK_PALETTE, LIGHT_PALETTE } from './designTokens';

export const LIGHT_PLAN_COLORS = {
  background: LIGHT_PALETTE.card,
  grid: 'rgba(100, 116, 139, 0.16)',
  floor: '#EAE7E2',
  floorOutline: '#A39B8E',
  raisedPlane: '#DAD5CC',
  wall: '#1E293B',
  dimensionLine: '#94A3B8',
  text: LIGHT_PALETTE.secondaryText,
  footprint: LIGHT_PALETTE.accent.tint,
  accent: LIGHT_PALETTE.accent.icon,
  badge: LIGHT_PALETTE.accentFill,
  badgeText: LIGHT_PALETTE.onFill,
  conflict: LIGHT_PALETTE.warning.icon,
  conflictText: LIGHT_PALETTE.text,
};

export type PlanColors = typeof LIGHT_PLAN_COLORS;

/** The floor is a mid gray, so that dark wood stays visible on it. */
export const DARK_PLAN_COLORS: PlanColors = {
  background: DARK_PALETTE.card,
  grid: 'rgba(255, 255, 255, 0.07)',
  floor: '#36363B',
  floorOutline: '#77777F',
  raisedPlane: '#48484F',
  wall: '#D4D4DA',
  dimensionLine: '#77777F',
  text: '#D4D4DA',
  footprint: DARK_PALETTE.accent.tint,
  accent: DARK_PALETTE.link,
  badge: DARK_PALETTE.accentFill,
  badgeText: DARK_PALETTE.onFill,
  conflict: DARK_PALETTE.warning.icon,
  conflictText: DARK_PALETTE.screen,
};
