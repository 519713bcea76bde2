export interface Option<Value> {
  value: Value;
  label: string;
  hint?: string;
}

export interface ChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: NoInfer<Value> | undefined;
  onChange: (value: NoInfer<Value>) => unknown;
}
