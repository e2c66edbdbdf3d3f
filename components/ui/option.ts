export type OptionValue = string | number;

export interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
  description?: string;
}

/** The props common to every single-choice control. */
export interface ChoiceProps<Value extends OptionValue> {
  label: string;
  value: Value;
  options: Option<Value>[];
  onChange(value: Value): void;
}

export function buildOptions<Value extends OptionValue>(
  values: readonly Value[],
  getLabel: (value: Value) => string,
): Option<Value>[] {
  return values.map((value) => ({ value, label: getLabel(value) }));
}

export function getSelectedLabel<Value extends OptionValue>({
  options,
  value,
}: Pick<ChoiceProps<Value>, 'options' | 'value'>): string {
  return options.find((option) => option.value === value)?.label ?? '';
}
