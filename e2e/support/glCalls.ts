import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

export interface GlCall {
  name: string;
  /** Null stands for an argument that is not a number. */
  numericArguments: (number | null)[];
}

declare global {
  interface Window {
    splatGlCalls: GlCall[];
  }
}

/** UNPACK_FLIP_Y_WEBGL and UNPACK_ALIGNMENT. */
const SUPPORTED_PIXEL_STORE_PARAMETERS = [0x9240, 0x0cf5];

/** Records every WebGL call on the Splat viewer's canvas. Call it before the app opens. */
export async function recordGlCalls(page: Page): Promise<void> {
  await page.addInitScript(() => {
    window.splatGlCalls = [];
    const { prototype } = WebGL2RenderingContext;
    for (const [name, { value }] of Object.entries(Object.getOwnPropertyDescriptors(prototype))) {
      if (typeof value !== 'function' || name === 'constructor') continue;
      Reflect.set(prototype, name, function (this: WebGL2RenderingContext, ...values: unknown[]) {
        const { canvas } = this;
        if (canvas instanceof Element && canvas.closest('[data-testid="splat-canvas"]')) {
          const numericArguments = values.map((item) => (typeof item === 'number' ? item : null));
          window.splatGlCalls.push({ name, numericArguments });
        }
        return Reflect.apply(value, this, values);
      });
    }
  });
}

export function getGlCalls(page: Page): Promise<GlCall[]> {
  return page.evaluate(() => window.splatGlCalls);
}

export async function countGlCalls(page: Page, name: string): Promise<number> {
  return (await getGlCalls(page)).filter((call) => call.name === name).length;
}

export function countSplatFrames(page: Page): Promise<number> {
  return countGlCalls(page, 'drawElementsInstanced');
}

/** The methods that the C++ source of the installed expo-gl implements. */
function readNativeMethodNames(): Set<string> {
  const sourceDirectory = path.join(
    path.dirname(require.resolve('expo-gl/package.json')),
    'common',
  );
  const source = readdirSync(sourceDirectory)
    .filter((fileName) => fileName.endsWith('.cpp'))
    .map((fileName) => readFileSync(path.join(sourceDirectory, fileName), 'utf8'))
    .join('\n');
  const definitions = source.matchAll(/^(?:SIMPLE_)?NATIVE_METHOD\(\s*(\w+)/gm);
  return new Set([...definitions].map(([, name]) => name));
}

/** Calls that expo-gl does not implement, or whose arguments it ignores. */
export function findUnsupportedCalls(calls: GlCall[]): GlCall[] {
  const nativeMethodNames = readNativeMethodNames();
  return calls.filter(({ name, numericArguments }) => {
    if (name === 'pixelStorei')
      return !SUPPORTED_PIXEL_STORE_PARAMETERS.includes(numericArguments[0]!);
    if (name === 'bufferSubData' || name === 'bufferData') return numericArguments.length > 3;
    return !nativeMethodNames.has(name);
  });
}
