import { useState } from 'react';

export interface FormValues<T> {
  values: T;
  hasChanges: boolean;
  updateValues: (values: Partial<T>) => void;
}

export function useFormValues<T extends object>(
  initialValues: T,
): FormValues<T> {
  const [values, setValues] = useState(initialValues);
  return {
    values,
    hasChanges: JSON.stringify(values) !== JSON.stringify(initialValues),
    updateValues: changedValues =>
      setValues(previous => ({ ...previous, ...changedValues })),
  };
}
