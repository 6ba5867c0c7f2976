export const numberOptions = (values: readonly number[], unit = "") =>
  values.map((value) => ({ value, label: `${value}${unit}` }));
