/** iOS takes the page margin as a print option, and Android from the document's `@page` rule. */
export const PDF_MARGIN_POINTS = 36;

/** Writes a document to a temporary file and opens the system's share sheet for it. */
export interface DocumentSharer {
  /** Prints `html` on US Letter pages. Resolves when the sheet closes. */
  sharePdf(fileName: string, html: string): Promise<void>;
  /** Resolves when the sheet closes. */
  shareCsv(fileName: string, csv: string): Promise<void>;
  /** A shared file outlives its sheet, because the receiving app may read it later. */
  removeTemporaryFiles(): Promise<void>;
}
