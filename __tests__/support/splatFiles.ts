import { type Gaussian, getPlyValues } from '@/scripts/splatEncoding';
import type { PlyFormat } from '@/services/splat/ply/plyHeader';

const WRITER_BY_TYPE = {
  uchar: { byteLength: 1, method: 'setUint8' },
  short: { byteLength: 2, method: 'setInt16' },
  uint: { byteLength: 4, method: 'setUint32' },
  float: { byteLength: 4, method: 'setFloat32' },
  float32: { byteLength: 4, method: 'setFloat32' },
  double: { byteLength: 8, method: 'setFloat64' },
} as const;

export type PlyTypeName = keyof typeof WRITER_BY_TYPE;

export interface TestElement {
  name: string;
  properties: [name: string, type: PlyTypeName][];
  /** A missing value is written as 0. */
  records: Record<string, number>[];
}

export interface PlyOptions {
  format?: PlyFormat;
  lineEnding?: string;
}

export function createGaussian(overrides: Partial<Gaussian> = {}): Gaussian {
  return {
    position: [0, 0, 0],
    scale: [0.1, 0.1, 0.1],
    rotation: [1, 0, 0, 0],
    color: [1, 0, 0],
    opacity: 1,
    ...overrides,
  };
}

/** Splats at x = 0, 1, 2 and so on. */
export function createGaussianSequence(count: number): Gaussian[] {
  return Array.from({ length: count }, (_, index) =>
    createGaussian({ position: [index, 0, 0], opacity: 0.8 }),
  );
}

/** The first record's keys become the properties. */
export function createElement(
  name: string,
  records: TestElement['records'],
  type: PlyTypeName = 'float',
): TestElement {
  return { name, records, properties: Object.keys(records[0]).map((key) => [key, type]) };
}

function encodeBinaryValue(value: number, type: PlyTypeName, format: PlyFormat): Uint8Array {
  const { byteLength, method } = WRITER_BY_TYPE[type];
  const dataView = new DataView(new ArrayBuffer(byteLength));
  dataView[method](0, value, format === 'binary_little_endian');
  return new Uint8Array(dataView.buffer);
}

export function encodeText(text: string): Uint8Array {
  return new Uint8Array(Buffer.from(text));
}

export function encodePlyElements(
  elements: TestElement[],
  { format = 'binary_little_endian', lineEnding = '\n' }: PlyOptions = {},
): Uint8Array {
  const declarations = elements.flatMap(({ name, properties, records }) => [
    `element ${name} ${records.length}`,
    ...properties.map(([propertyName, type]) => `property ${type} ${propertyName}`),
  ]);
  const lines = ['ply', `format ${format} 1.0`, 'comment Café scan', ...declarations, 'end_header'];
  const body = elements.flatMap(({ properties, records }) =>
    records.map((record) =>
      format === 'ascii'
        ? encodeText(properties.map(([name]) => record[name] ?? 0).join(' ') + lineEnding)
        : Buffer.concat(
            properties.map(([name, type]) => encodeBinaryValue(record[name] ?? 0, type, format)),
          ),
    ),
  );
  return new Uint8Array(Buffer.concat([encodeText(lines.join(lineEnding) + lineEnding), ...body]));
}

export function encodePly(gaussians: Gaussian[], options?: PlyOptions): Uint8Array {
  return encodePlyElements([createElement('vertex', gaussians.map(getPlyValues))], options);
}
