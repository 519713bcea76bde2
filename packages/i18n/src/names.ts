import { stateCodes, stateName, unitLabel, UNITS } from '@bahi/core/gst';

import english from './locales/en.json';

import type { Translate } from './text';

// States and units are stored, and printed on bills, in the English of the GST forms.

interface NameOption {
  value: string;
  label: string;
  /** The English name, when the label is in another language. */
  hint?: string;
}

function isKeyOf<Texts extends object>(texts: Texts, key: string): key is keyof Texts & string {
  return Object.hasOwn(texts, key);
}

function option(value: string, label: string, inEnglish: string): NameOption {
  return { value, label, hint: label === inEnglish ? undefined : inEnglish };
}

export function stateLabel(t: Translate, code: string): string {
  return isKeyOf(english.common.states, code) ? t(`common.states.${code}`) : code;
}

export function stateOptions(t: Translate): NameOption[] {
  return stateCodes().map((code) => option(code, stateLabel(t, code), stateName(code)));
}

export { unitLabel };

export function unitOptions(t: Translate, chosen: string): NameOption[] {
  const units = chosen === '' || UNITS.includes(chosen) ? UNITS : [chosen, ...UNITS];
  return units.map((unit) => option(unit, unitLabel(t, unit), unit));
}
