import { stateCodes, stateLabel, stateName, unitLabel, UNITS } from '@bahi/core/gst';

import { LANGUAGE_CODES, LANGUAGES } from './languages';

import type { Translate } from './text';

// States and units are stored, and printed on bills, in the English of the GST forms.

interface NameOption<Value = string> {
  value: Value;
  label: string;
  /** The English name, when the label is in another language. */
  hint?: string;
}

function option<Value>(value: Value, label: string, inEnglish: string): NameOption<Value> {
  return { value, label, hint: label === inEnglish ? undefined : inEnglish };
}

export { stateLabel, unitLabel };

export const LANGUAGE_OPTIONS = LANGUAGE_CODES.map((code) =>
  option(code, LANGUAGES[code].name, LANGUAGES[code].englishName),
);

export function stateOptions(t: Translate): NameOption[] {
  return stateCodes().map((code) => option(code, stateLabel(t, code), stateName(code)));
}

export function unitOptions(t: Translate, chosen: string): NameOption[] {
  const units = chosen === '' || UNITS.includes(chosen) ? UNITS : [chosen, ...UNITS];
  return units.map((unit) => option(unit, unitLabel(t, unit), unit));
}
