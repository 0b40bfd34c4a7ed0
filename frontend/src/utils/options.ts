/** The `options` of a choice component, from the label of each value. */
export function listOptions<T extends string>(
  labels: Record<T, string>,
): { value: T; label: string }[] {
  return (Object.keys(labels) as T[]).map(value => ({
    value,
    label: labels[value],
  }));
}
