import type * as ExpoFileSystem from 'expo-file-system';
import type * as ExpoPrint from 'expo-print';

import type { PdfWriter } from '@/types/fileExport';

import { runDiskWrite } from './diskFullErrors';

export function createNativePdfWriter(
  print: Pick<typeof ExpoPrint, 'printToFileAsync'>,
  { File }: Pick<typeof ExpoFileSystem, 'File'>,
): PdfWriter {
  return {
    async writePdf(html, pageSize, outputUri) {
      const { uri } = await runDiskWrite(() => print.printToFileAsync({ html, ...pageSize }));
      await new File(uri).move(new File(outputUri));
    },
  };
}
