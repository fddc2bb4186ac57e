import type { Material } from '../types';
import { createCane, createGlaze, createMarble, createTerrazzo, createWood } from './hardSurfaces';
import {
  createBasketWeave,
  createBoucle,
  createLeather,
  createStripedWeave,
  createWeave,
} from './textiles';

function createPaint(name: string, color: string): Material {
  return { name, color, roughness: 0.5 };
}

export const WALNUT = createWood('Walnut', '#906546', '#4c3121');
export const OAK = createWood('Oak', '#d3b389', '#a07b51');
export const TEAK = createWood('Teak', '#b58050', '#764a29');
export const BARK: Material = {
  ...createWood('Bark', '#8a7458', '#43342a'),
  roughness: 0.9,
  tileSizeMeters: 0.25,
};

export const TEAL_WOOL = createWeave('TealWool', '#42736f', 0.26);
export const RUST_WOOL = createWeave('RustWool', '#a75f43');
export const OCHRE_WOOL = createWeave('OchreWool', '#c2964f');
export const SAGE_WOOL = createWeave('SageWool', '#848f7b');
export const BLUE_WOOL = createWeave('BlueWool', '#5c7085');
export const OAT_LINEN = createWeave('OatLinen', '#cbbba1', 0.14);
export const WHITE_LINEN = createWeave('WhiteLinen', '#e2dcd1', 0.06);
export const BLUSH_LINEN = createWeave('BlushLinen', '#c49c8a', 0.12);
export const STRIPED_LINEN = createStripedWeave('StripedLinen', '#e6dcc9', '#58606a');
export const LAMPSHADE_LINEN: Material = {
  ...createWeave('LampshadeLinen', '#dfcfb2', 0.12),
  emissiveColor: '#5e4a2c',
};
export const CREAM_BOUCLE = createBoucle('CreamBoucle', '#dbd1bf');
export const OCHRE_BOUCLE = createBoucle('OchreBoucle', '#d19c43');
export const COGNAC_LEATHER = createLeather('CognacLeather', '#955c37');
export const PAPER_CORD = createBasketWeave('PaperCord', '#d3bf9b', 0.16);
export const SEAGRASS = createBasketWeave('Seagrass', '#c8a56d', 0.22);
export const CANE = createCane('Cane', '#dfbf88', '#5e452b');

export const MARBLE = createMarble('Marble', '#dfdbd4', '#85817d');
export const TERRAZZO = createTerrazzo('Terrazzo', '#e2d8c8', [
  '#bf6c47',
  '#d9ab72',
  '#71857a',
  '#f3efe7',
  '#c9b9a3',
  '#59544f',
]);
export const CREAM_CERAMIC = createGlaze('CreamCeramic', '#e4dbca', 0.4);
export const TEAL_CERAMIC = createGlaze('TealCeramic', '#417874', 0.25);
export const OCHRE_CERAMIC = createGlaze('OchreCeramic', '#cf9c48', 0.35);
export const TERRACOTTA = createGlaze('Terracotta', '#b37052', 0.75);
export const SOIL = createBoucle('Soil', '#3f3026');

export const BRASS: Material = { name: 'Brass', color: '#e3c388', roughness: 0.32, metallic: 1 };
export const STEEL: Material = { name: 'Steel', color: '#c2c4c6', roughness: 0.3, metallic: 1 };
export const OPAL_GLASS: Material = {
  name: 'OpalGlass',
  color: '#efe6d4',
  roughness: 0.25,
  emissiveColor: '#8f7c58',
};

export const CHARCOAL_PAINT = createPaint('CharcoalPaint', '#38383a');
export const CREAM_PAINT = createPaint('CreamPaint', '#e6decd');
export const SAGE_PAINT = createPaint('SagePaint', '#899884');
export const TEAL_PAINT = createPaint('TealPaint', '#43837f');
export const RUST_PAINT = createPaint('RustPaint', '#b35f43');
export const OCHRE_PAINT = createPaint('OchrePaint', '#d9a441');
export const BLUE_PAINT = createPaint('BluePaint', '#425c78');
