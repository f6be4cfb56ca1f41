export interface DocumentSharer {
  sharePdf(fileName: string, html: string): Promise<void>;
}
