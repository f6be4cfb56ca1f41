import { I18n } from 'i18n-js';

import { en } from './en';

interface PluralForms {
  one: string;
  other: string;
}

type KeyPath<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string | PluralForms
    ? Key
    : `${Key}.${KeyPath<Node[Key]>}`;
}[keyof Node & string];

/** A dotted path to one message of the catalogue, such as `common.cancel`. */
export type TextKey = KeyPath<typeof en>;

const i18n = new I18n({ en }, { locale: 'en' });

/** Fills each `%{name}` from `values`. `values.count` selects the plural form. */
export function getText(key: TextKey, values?: Record<string, string | number>): string {
  return i18n.t(key, values);
}
