export interface SizePreset {
  label: string;
  scale: number;
}

export const SIZE_PRESETS: SizePreset[] = [
  { label: 'True size', scale: 1 },
  { label: 'Half', scale: 0.5 },
  { label: 'Tabletop 1:10', scale: 0.1 },
  { label: 'Double', scale: 2 },
];
