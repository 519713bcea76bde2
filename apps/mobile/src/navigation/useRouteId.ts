import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

const idParam = z.string().catch('');

/** The record that the route names. One that does not exist fails when it is read. */
export function useRouteId(): string {
  return idParam.parse(useLocalSearchParams().id);
}

/** The same for a form, which makes a record when the route names `new` or none. */
export function useEditedId(): string | undefined {
  const id = useRouteId();
  return id === '' || id === 'new' ? undefined : id;
}
