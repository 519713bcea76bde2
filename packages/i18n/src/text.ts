import type english from './locales/en.json';
import type { Labels } from '@bahi/core/text';

type KeysOf<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string ? Key : `${Key}.${KeysOf<Tree[Key]>}`;
}[keyof Tree & string];

type WithoutPlural<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;

/** Every text in the product, such as `common.save`. */
export type TextKey = WithoutPlural<KeysOf<typeof english>>;

export type Translate = Labels<TextKey>;
