import type { DocumentSharer } from '../src/ports/DocumentSharer';

/** Downloads each document. A page cannot write a PDF, so the report is saved as its HTML. */
export class BrowserDocumentSharer implements DocumentSharer {
  private readonly objectUrls: string[] = [];

  async sharePdf(fileName: string, html: string): Promise<void> {
    this.downloadFile(fileName.replace(/\.pdf$/, '.html'), new Blob([html], { type: 'text/html' }));
  }

  async shareCsv(fileName: string, csv: string): Promise<void> {
    this.downloadFile(fileName, new Blob([csv], { type: 'text/csv' }));
  }

  async removeTemporaryFiles(): Promise<void> {
    for (const url of this.objectUrls.splice(0)) URL.revokeObjectURL(url);
  }

  private downloadFile(fileName: string, content: Blob): void {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(content);
    link.download = fileName;
    link.click();
    this.objectUrls.push(link.href);
  }
}
