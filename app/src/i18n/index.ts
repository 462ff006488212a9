import { getLocales } from 'expo-localization';
import { I18n } from 'i18n-js';
import { en } from './en';

type Leaf = string | { one: string; other: string };
type Paths<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends Leaf ? Key : `${Key}.${Paths<Tree[Key]>}`;
}[keyof Tree & string];

export type TextKey = Paths<typeof en>;

const i18n = new I18n({ en }, { locale: getLocales()[0].languageTag, enableFallback: true });

export const t = (key: TextKey, values?: Record<string, string | number>): string =>
  i18n.t(key, values);
