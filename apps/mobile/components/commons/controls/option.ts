export type OptionValue = string | number | boolean;

export interface Option<T> {
  value: T;
  label: string;
  /** A figure under an answer's label, such as its price. */
  detail?: string;
  /** A longer name for screen readers. */
  name?: string;
}

/** What tabs, filters and answers have in common. `label` names the whole for screen readers. */
export interface OptionsProps<T> {
  label: string;
  options: readonly Option<T>[];
  value: T | null | undefined;
  onChange: (value: NoInfer<T>) => unknown;
}
