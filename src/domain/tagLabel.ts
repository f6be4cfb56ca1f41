import { normalizeTagLabel } from '../schemas/triggerTag';

/**
 * Two labels with the same key are the same tag. Keyboards differ in their apostrophe and in
 * whether they append the emoji presentation selector.
 */
export function getTagKey(label: string): string {
  return normalizeTagLabel(label)
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/\ufe0f/g, '');
}
