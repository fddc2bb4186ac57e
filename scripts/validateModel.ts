// Runs the app's import checks on files and prints one JSON line per file, in order.
// A USDZ is checked up to its root layer: loading it needs RealityKit.
import { closeSync, openSync, readSync, statSync } from 'node:fs';
import { basename, resolve } from 'node:path';

import { FakeFileStore } from '@/dev/FakeFileStore';
import { checkImportableFile } from '@/services/import/checkImportableFile';
import { stageSplatModel } from '@/services/splat/stageSplatModel';
import { validateUsdzFile } from '@/services/usdz/validateUsdzFile';
import type { ByteReader } from '@/types/fileStore';
import type { Vector3 } from '@/types/geometry';
import { AppError } from '@/utils/appError';
import { describeError } from '@/utils/errorMessages';

interface SplatSummary {
  splatCount: number;
  boundsMeters: Vector3;
  center: Vector3;
}

interface ImportCheckResult extends Partial<SplatSummary> {
  isAccepted: boolean;
  message?: string;
}

/** Reads one input file from the disk in ranges, and keeps derived files in memory. */
class InputFileStore extends FakeFileStore {
  constructor(private readonly inputPath: string) {
    super();
  }

  override async openReader(uri: string): Promise<ByteReader> {
    if (uri !== this.inputPath) return super.openReader(uri);
    const fileDescriptor = openSync(uri, 'r');
    return {
      sizeBytes: statSync(uri).size,
      async readBytes(byteOffset, byteLength) {
        const bytes = new Uint8Array(byteLength);
        return bytes.subarray(0, readSync(fileDescriptor, bytes, 0, byteLength, byteOffset));
      },
      close: () => closeSync(fileDescriptor),
    };
  }
}

/** Resolves with null for a USDZ. */
async function runImportChecks(inputPath: string, sizeBytes: number): Promise<SplatSummary | null> {
  const extension = checkImportableFile({ fileName: basename(inputPath), sizeBytes });
  const fileStore = new InputFileStore(inputPath);
  if (extension === 'usdz') {
    await validateUsdzFile(fileStore, inputPath);
    return null;
  }
  const { splat, boundsMeters } = await stageSplatModel(fileStore, {
    fileUri: inputPath,
    extension,
    onProgress: () => {},
    signal: new AbortController().signal,
  });
  return splat && { splatCount: splat.splatCount, boundsMeters, center: splat.center };
}

async function validateModel(inputPath: string): Promise<ImportCheckResult> {
  try {
    const stats = statSync(inputPath);
    if (!stats.isFile()) return { isAccepted: false, message: `${inputPath} is not a file` };
    return { isAccepted: true, ...(await runImportChecks(inputPath, stats.size)) };
  } catch (error) {
    if (!(error instanceof AppError)) return { isAccepted: false, message: String(error) };
    const { title, detail } = describeError(error);
    return { isAccepted: false, message: `${title}. ${detail}` };
  }
}

async function printValidationResults(filePaths: string[]): Promise<void> {
  if (filePaths.length === 0) {
    console.error('Usage: npm run validate:model -- FILE...');
    process.exitCode = 2;
  }
  for (const filePath of filePaths) {
    // npm runs scripts in the project root, and sets INIT_CWD to the caller's directory.
    const result = await validateModel(resolve(process.env.INIT_CWD ?? '', filePath));
    console.log(JSON.stringify({ filePath, ...result }));
    if (!result.isAccepted) process.exitCode = 1;
  }
}

void printValidationResults(process.argv.slice(2));
