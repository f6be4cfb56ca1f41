import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync, type SharingOptions } from 'expo-sharing';

import { MS_PER_HOUR } from '../domain/timeUnits';
import { type DocumentSharer, PDF_MARGIN_POINTS } from '../ports/DocumentSharer';

/** expo-print writes here too, so a PDF that was printed but never shared is also removed. */
const DIRECTORY_NAME = 'Print';
/** On Android `shareAsync` resolves before the receiving app has read the file. */
const RETENTION_MS = MS_PER_HOUR;

export class ExpoDocumentSharer implements DocumentSharer {
  private removalTimer: ReturnType<typeof setTimeout> | undefined;

  sharePdf(fileName: string, html: string): Promise<void> {
    const options = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };
    return this.shareFile(fileName, options, async (file) => {
      const margin = PDF_MARGIN_POINTS;
      const { uri } = await printToFileAsync({
        html,
        margins: { top: margin, right: margin, bottom: margin, left: margin },
        // Android would otherwise apply the system text size and overflow page one.
        textZoom: 100,
      });
      await new File(uri).move(file, { overwrite: true });
    });
  }

  shareCsv(fileName: string, csv: string): Promise<void> {
    const options = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };
    return this.shareFile(fileName, options, (file) => {
      file.create({ overwrite: true });
      file.write(csv);
    });
  }

  removeTemporaryFiles(): Promise<void> {
    clearTimeout(this.removalTimer);
    return new Promise((resolve) => {
      const directory = new Directory(Paths.cache, DIRECTORY_NAME);
      if (directory.exists) directory.delete();
      resolve();
    });
  }

  private async shareFile(
    fileName: string,
    options: SharingOptions,
    writeFile: (file: File) => void | Promise<void>,
  ): Promise<void> {
    clearTimeout(this.removalTimer);
    try {
      const file = new File(Paths.cache, DIRECTORY_NAME, fileName);
      file.parentDirectory.create({ idempotent: true });
      await writeFile(file);
      await shareAsync(file.uri, options);
    } finally {
      this.scheduleRemoval();
    }
  }

  private scheduleRemoval(): void {
    this.removalTimer = setTimeout(() => {
      // The next start of the app repeats a removal that fails.
      this.removeTemporaryFiles().catch(() => undefined);
    }, RETENTION_MS);
  }
}
