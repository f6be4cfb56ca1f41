const ZIP_CODE_PATTERN = /^(\d{5})(?:[\s\-–]*\d{4})?$/;

/** The five digits of a ZIP or ZIP+4 code, or null if `text` is neither. */
export function parseZipCode(text: string): string | null {
  return ZIP_CODE_PATTERN.exec(text.normalize('NFKC').trim())?.[1] ?? null;
}
