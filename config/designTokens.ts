/** A color for icons, and the pale fill that it sits on. */
interface Hue {
  icon: string;
  tint: string;
  /** Reaches 4.5:1 on `tint`, `card` and `screen`. */
  text: string;
}

export type HueName = 'accent' | 'success' | 'warning' | 'danger' | 'purple' | 'pink' | 'orange';

export interface Palette extends Record<HueName, Hue> {
  isDark: boolean;
  screen: string;
  card: string;
  inset: string;
  divider: string;
  text: string;
  secondaryText: string;
  link: string;
  accentFill: string;
  dangerFill: string;
  /** Text and icons on `accentFill`, `dangerFill`, gradients and pictures. */
  onFill: string;
  backdrop: string;
  segmentTrack: string;
  segmentThumb: string;
}

export const LIGHT_PALETTE: Palette = {
  isDark: false,
  screen: '#F2F2F7',
  card: '#FFFFFF',
  inset: '#F1F5F9',
  divider: '#E2E8F0',
  text: '#0F172A',
  secondaryText: '#475569',
  link: '#2563EB',
  accentFill: '#2563EB',
  dangerFill: '#DC2626',
  onFill: '#FFFFFF',
  backdrop: 'rgba(15, 23, 42, 0.45)',
  segmentTrack: '#E2E8F0',
  segmentThumb: '#FFFFFF',
  accent: { icon: '#3B82F6', tint: '#E3EDFE', text: '#1D4ED8' },
  success: { icon: '#10B981', tint: '#DFF6EE', text: '#047857' },
  warning: { icon: '#F59E0B', tint: '#FEF1DA', text: '#92400E' },
  danger: { icon: '#EF4444', tint: '#FDE7E7', text: '#B91C1C' },
  purple: { icon: '#AF52DE', tint: '#F5E9FB', text: '#7E22CE' },
  pink: { icon: '#FF2D55', tint: '#FFE6EB', text: '#BE123C' },
  orange: { icon: '#FF9500', tint: '#FFF0DB', text: '#9A3412' },
};

export const DARK_PALETTE: Palette = {
  isDark: true,
  screen: '#111113',
  card: '#1C1C1F',
  inset: '#252528',
  divider: '#38383A',
  text: '#FFFFFF',
  secondaryText: '#AEAEB2',
  link: '#409CFF',
  accentFill: '#0066CC',
  dangerFill: '#D92D20',
  onFill: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  segmentTrack: '#252528',
  segmentThumb: '#48484C',
  accent: { icon: '#0A84FF', tint: '#192D43', text: '#6CB4FF' },
  success: { icon: '#30D158', tint: '#1F3527', text: '#30D158' },
  warning: { icon: '#FF9F0A', tint: '#3C2E1C', text: '#FFB340' },
  danger: { icon: '#FF453A', tint: '#3C2223', text: '#FF8078' },
  purple: { icon: '#BF5AF2', tint: '#33253D', text: '#DA8FFF' },
  pink: { icon: '#FF375F', tint: '#3C2028', text: '#FF7A95' },
  orange: { icon: '#FF9F0A', tint: '#3C2E1C', text: '#FFB340' },
};

/** For controls over the camera or a picture, in either appearance. */
export const CAMERA_PALETTE: Palette = {
  ...DARK_PALETTE,
  screen: '#05070D',
  card: 'rgba(15, 23, 42, 0.85)',
  inset: 'rgba(255, 255, 255, 0.12)',
  divider: 'rgba(255, 255, 255, 0.2)',
  secondaryText: '#CBD5E1',
  link: '#93C5FD',
  segmentTrack: 'rgba(15, 23, 42, 0.85)',
  segmentThumb: '#2563EB',
  accentFill: '#2563EB',
  accent: { icon: '#60A5FA', tint: 'rgba(96, 165, 250, 0.2)', text: '#DBEAFE' },
  success: { icon: '#30D158', tint: 'rgba(48, 209, 88, 0.16)', text: '#BBF7D0' },
  warning: { icon: '#FBBF24', tint: 'rgba(255, 255, 255, 0.12)', text: '#FDE68A' },
  danger: { icon: '#FF6961', tint: 'rgba(255, 69, 58, 0.2)', text: '#FECACA' },
};

export const TOAST_BACKGROUND = '#1E293B';
/** Small white text reaches 4.5:1 on both stops. */
export const PRO_GRADIENT = ['#5468D8', '#764BA2'] as const;
export const BRAND_GRADIENT = ['#1D4ED8', '#3B82F6'] as const;
/** Behind white text at the bottom of a picture. */
export const CAPTION_GRADIENT = ['rgba(15, 23, 42, 0)', 'rgba(15, 23, 42, 0.9)'] as const;

export const SPACING = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 24, xl: 32, xxl: 40 } as const;
export const GUTTER = SPACING.md;
export const RADIUS = { tag: 6, tile: 10, control: 16, card: 24, sheet: 32, pill: 999 } as const;

export const MIN_TOUCH_TARGET = 44;
export const BUTTON_HEIGHT = 56;
/** Keeps lines and cards readable on an iPad. */
export const MAX_CONTENT_WIDTH = 680;

/** Values for the `boxShadow` style. */
export const SHADOW = {
  card: '0 2px 12px rgba(15, 23, 42, 0.06)',
  floating: '0 8px 24px rgba(15, 23, 42, 0.2)',
} as const;

/** Each weight is a font family of its own, so no style sets `fontWeight`. */
export const TEXT_STYLES = {
  display: { fontFamily: 'Inter_800ExtraBold', fontSize: 34, lineHeight: 41, letterSpacing: -0.8 },
  title: { fontFamily: 'Inter_700Bold', fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: 'Inter_700Bold', fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  headline: { fontFamily: 'Inter_600SemiBold', fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 16, lineHeight: 23, letterSpacing: -0.1 },
  label: { fontFamily: 'Inter_600SemiBold', fontSize: 14, lineHeight: 19 },
  footnote: { fontFamily: 'Inter_500Medium', fontSize: 13, lineHeight: 18 },
  /** Only under an icon or in a tag. */
  micro: { fontFamily: 'Inter_600SemiBold', fontSize: 11, lineHeight: 14 },
} as const;
