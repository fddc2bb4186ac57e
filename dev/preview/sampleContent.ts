/** A catalog model on the floor, in room space. */
export type SamplePlacement = [modelName: string, x: number, z: number, yawDegrees: number];

export interface SampleData {
  /** Layouts by Space name, oldest first. */
  spaces: Record<string, SamplePlacement[]>;
  /** The catalog models whose files are imported, by the name that each import gets. */
  imports: Record<string, string>;
  /** Adds a photo of each Space and a video of the last one. */
  hasCaptures: boolean;
  /** Buys Pro and adds a captured model. */
  isPro: boolean;
}

/** The catalog model that every simulated object capture produces. */
export const SCANNED_MODEL_NAME = 'Vase trio';

const LIVING_ROOM: SamplePlacement[] = [
  ['Three-seat sofa', -0.6, -2.3, 0],
  ['Coffee table', -0.2, -1.05, 0],
  ['Armchair', -1.38, -1.05, 50],
  ['Floor lamp', -1.995, -2.4, 0],
];
const READING_CORNER: SamplePlacement[] = [
  ['Armchair', -0.75, -1.2, 15],
  ['Floor lamp', -1.5, -1.7, 0],
  ['Fiddle-leaf fig', 0.05, -2, 0],
];
const BEDROOM: SamplePlacement[] = [
  ['Double bed', -0.6, -1.6, 0],
  ['Nightstand', -1.78, -2.42, 0],
  ['Round jute rug', -0.45, 0.1, 0],
  ['Woven bench', -0.6, -0.2, 0],
];

const NO_DATA: SampleData = { spaces: {}, imports: {}, hasCaptures: false, isPro: false };
const STANDARD_DATA: SampleData = {
  spaces: { 'Reading corner': READING_CORNER, 'Living room': LIVING_ROOM },
  imports: { 'Flea market chair': 'Dining chair', 'Studio lamp': 'Floor lamp' },
  hasCaptures: true,
  isPro: false,
};

/** Each key is a value of the `data` URL parameter. */
export const SAMPLE_DATA = {
  empty: NO_DATA,
  oneSpace: { ...NO_DATA, spaces: { 'Living room': LIVING_ROOM } },
  sample: STANDARD_DATA,
  pro: { ...STANDARD_DATA, isPro: true },
  showcase: {
    ...STANDARD_DATA,
    isPro: true,
    spaces: {
      'Reading corner': [
        ...READING_CORNER,
        ['Round jute rug', -0.6, -0.8, 0],
        ['Pouf', -0.45, -0.35, 0],
      ],
      Bedroom: BEDROOM,
      'Living room': [...LIVING_ROOM, ['Wool rug', -0.6, -0.75, 0], ['Pouf', -0.05, -0.15, 0]],
    },
  },
  longNames: {
    ...STANDARD_DATA,
    spaces: {
      Dachgeschosswohnzimmereinrichtungsplan: READING_CORNER,
      'Grandma and Grandpa’s downstairs library': LIVING_ROOM,
    },
    imports: {
      'Mid-century chair from the Sunday market': 'Dining chair',
      studio_lamp_final_v12_retopo_4k_textures: 'Floor lamp',
    },
  },
} satisfies Record<string, SampleData>;

export type SampleDataName = keyof typeof SAMPLE_DATA;
