import { strToU8 } from 'fflate';

import type { FakeServices } from '@/dev/createFakeServices';
import type { SourceFile } from '@/dev/fakeExternalFiles';
import type { AppServices } from '@/types/services/appServices';

import { seedImport } from './records';
import { createBoxUsdzBytes } from './usdzFixtures';

export function createUsdzFile(fileName = 'Vase.usdz'): SourceFile {
  return { fileName, bytes: createBoxUsdzBytes() };
}

export function createTextFile(fileName: string): SourceFile {
  return { fileName, bytes: strToU8('Shopping list: lamp, rug') };
}

/** One splat at the origin, with the identity rotation. */
export function createSplatFile(fileName = 'Garden.splat'): SourceFile {
  return { fileName, bytes: Uint8Array.from([...new Uint8Array(28), 255, 128, 128, 128]) };
}

export async function seedImports(services: AppServices, modelCount: number): Promise<void> {
  for (let index = 0; index < modelCount; index += 1) await seedImport(services, `Model ${index}`);
}

/** Suspends the next inspection until the returned function is called. */
export function suspendNextInspection({ modelInspector }: FakeServices): () => void {
  let resumeInspection = () => {};
  const resumption = new Promise<void>((resolve) => (resumeInspection = resolve));
  jest
    .spyOn(modelInspector, 'inspectModel')
    .mockImplementationOnce(() => resumption.then(() => modelInspector.inspection));
  return resumeInspection;
}
