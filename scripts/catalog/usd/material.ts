import { encode } from 'jpeg-js';
import { Color } from 'three';

import type { Material, Texture } from '../types';
import type { ArchiveEntry } from './archive';
import { formatPrim, formatTuple, ROOT_PRIM_NAME } from './syntax';

const JPEG_QUALITY = 82;

const TEXTURE_INPUTS = {
  Color: ['token inputs:sourceColorSpace = "sRGB"'],
  Normal: [
    'token inputs:sourceColorSpace = "raw"',
    'float4 inputs:scale = (2, 2, 2, 1)',
    'float4 inputs:bias = (-1, -1, -1, 0)',
  ],
};

interface TextureBinding {
  shaderName: keyof typeof TEXTURE_INPUTS;
  filePath: string;
  texture: Texture;
}

export function getMaterialPath(material: Material): string {
  return `/${ROOT_PRIM_NAME}/Materials/${material.name}`;
}

function getTextureBindings({ name, color, normalMap }: Material): TextureBinding[] {
  const bindings: TextureBinding[] = [];
  if (typeof color !== 'string') {
    bindings.push({ shaderName: 'Color', filePath: `textures/${name}Color.jpg`, texture: color });
  }
  if (normalMap) {
    bindings.push({
      shaderName: 'Normal',
      filePath: `textures/${name}Normal.jpg`,
      texture: normalMap,
    });
  }
  return bindings;
}

function encodeTexture({ sizePixels: [width, height], getPixel }: Texture): Uint8Array {
  const data = new Uint8ClampedArray(width * height * 4);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      data.set(
        getPixel((column + 0.5) / width, 1 - (row + 0.5) / height),
        (row * width + column) * 4,
      );
    }
  }
  return encode({ data, width, height }, JPEG_QUALITY).data;
}

export function encodeMaterialTextures(material: Material): ArchiveEntry[] {
  return getTextureBindings(material).map(({ filePath, texture }) => ({
    filePath,
    data: encodeTexture(texture),
  }));
}

function formatLinearColor(hexColor: string): string {
  return formatTuple(new Color(hexColor).toArray(), 4);
}

function formatTextureShaders(material: Material): string[] {
  const bindings = getTextureBindings(material);
  if (bindings.length === 0) return [];
  return [
    ...formatPrim('Shader', 'UvReader', [
      'uniform token info:id = "UsdPrimvarReader_float2"',
      'string inputs:varname = "st"',
      'float2 outputs:result',
    ]),
    ...bindings.flatMap(({ shaderName, filePath }) =>
      formatPrim('Shader', shaderName, [
        'uniform token info:id = "UsdUVTexture"',
        `asset inputs:file = @${filePath}@`,
        `float2 inputs:st.connect = <${getMaterialPath(material)}/UvReader.outputs:result>`,
        'token inputs:wrapS = "repeat"',
        'token inputs:wrapT = "repeat"',
        ...TEXTURE_INPUTS[shaderName],
        'float3 outputs:rgb',
      ]),
    ),
  ];
}

export function formatMaterial(material: Material): string[] {
  const { color, emissiveColor, metallic = 0, normalMap, roughness } = material;
  const materialPath = getMaterialPath(material);
  return formatPrim('Material', material.name, [
    `token outputs:surface.connect = <${materialPath}/Surface.outputs:surface>`,
    ...formatPrim('Shader', 'Surface', [
      'uniform token info:id = "UsdPreviewSurface"',
      typeof color === 'string'
        ? `color3f inputs:diffuseColor = ${formatLinearColor(color)}`
        : `color3f inputs:diffuseColor.connect = <${materialPath}/Color.outputs:rgb>`,
      ...(emissiveColor
        ? [`color3f inputs:emissiveColor = ${formatLinearColor(emissiveColor)}`]
        : []),
      ...(normalMap
        ? [`normal3f inputs:normal.connect = <${materialPath}/Normal.outputs:rgb>`]
        : []),
      `float inputs:metallic = ${metallic}`,
      `float inputs:roughness = ${roughness}`,
      'token outputs:surface',
    ]),
    ...formatTextureShaders(material),
  ]);
}
