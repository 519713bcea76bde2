import { useSearchParams } from 'react-router';

/** A filter that is kept in the address, so that Back returns to it. It starts as the first choice. */
export function useChoiceInAddress<const Value extends string>(
  name: string,
  choices: readonly [Value, ...Value[]],
): [Value, (value: Value) => void] {
  const [params, setParams] = useSearchParams();
  const chosen = choices.find((choice) => choice === params.get(name)) ?? choices[0];
  return [
    chosen,
    (value) => setParams({ ...Object.fromEntries(params), [name]: value }, { replace: true }),
  ];
}
