import { useCallback, useMemo } from 'react';
import { create } from 'zustand';

import { useServices } from '@/providers/services';

import type { SettingsStore } from '@bahi/core/sync';
import type { z } from 'zod';

/** A value kept on this phone alone. Its schema supplies the default, with `.catch(…)`. */
export interface Setting<Value> {
  key: string;
  schema: z.ZodType<Value>;
}

/** Counts writes, so that every screen showing a setting reads it again. */
const useWrites = create(() => ({ count: 0 }));

function decode<Value>(schema: z.ZodType<Value>, json: string | undefined): Value {
  return schema.parse(json === undefined ? undefined : JSON.parse(json));
}

export function readSetting<Value>(
  settings: SettingsStore,
  { key, schema }: Setting<Value>,
): Value {
  return decode(schema, settings.get(key));
}

/** The same store, with screens told of what is written to it. */
export function watched(settings: SettingsStore): SettingsStore {
  return {
    get: (key) => settings.get(key),
    remove: (key) => settings.remove(key),
    set(key, json) {
      settings.set(key, json);
      useWrites.setState(({ count }) => ({ count: count + 1 }));
    },
  };
}

export function writeSetting<Value>(
  settings: SettingsStore,
  { key }: Setting<Value>,
  value: Value,
): void {
  watched(settings).set(key, JSON.stringify(value));
}

export function useSetting<Value>({
  key,
  schema,
}: Setting<Value>): [Value, (value: Value) => void] {
  const { settings } = useServices();
  const json = useWrites(() => settings.get(key));
  const value = useMemo(() => decode(schema, json), [schema, json]);
  const setValue = useCallback(
    (next: Value) => writeSetting(settings, { key, schema }, next),
    [settings, key, schema],
  );
  return [value, setValue];
}
