import { LANGUAGES } from '../src';

function entriesOf(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : entriesOf(value, `${prefix}${key}.`),
  );
}

/** A language's texts by their whole keys. */
export async function textsOf(language): Promise<Record<string, string>> {
  return Object.fromEntries(entriesOf((await LANGUAGES[language].load()).default));
}
