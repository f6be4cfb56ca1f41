import type { DocumentSharer } from '../../src/ports/DocumentSharer';

export class FakeDocumentSharer implements DocumentSharer {
  readonly sharedDocuments: { fileName: string; content: string }[] = [];
  /** The files that are still on the phone. */
  temporaryFileNames: string[] = [];
  /** While set, sharing rejects with it. */
  shareError: Error | null = null;

  sharePdf(fileName: string, html: string): Promise<void> {
    return this.shareDocument(fileName, html);
  }

  shareCsv(fileName: string, csv: string): Promise<void> {
    return this.shareDocument(fileName, csv);
  }

  async removeTemporaryFiles(): Promise<void> {
    this.temporaryFileNames = [];
  }

  private async shareDocument(fileName: string, content: string): Promise<void> {
    if (this.shareError) throw this.shareError;
    this.sharedDocuments.push({ fileName, content });
    this.temporaryFileNames.push(fileName);
  }
}
