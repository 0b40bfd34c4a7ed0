import {
  parseBookForm,
  type BookDetails,
  type BookForm,
  type BookFormErrors,
} from '@reading-focus/domain/bookForm';
import { useState } from 'react';
import { showToast } from '../../components/Toast';

export interface BookFormState {
  values: BookForm;
  /** Empty until the first `validate`, so that an untouched form shows none. */
  errors: BookFormErrors;
  hasChanges: boolean;
  updateValues: (values: Partial<BookForm>) => void;
  /** Null when a field is invalid. */
  validate: () => BookDetails | null;
}

export function useBookForm(initialValues: BookForm): BookFormState {
  const [values, setValues] = useState(initialValues);
  const [isShowingErrors, setIsShowingErrors] = useState(false);
  const { details, errors } = parseBookForm(values);
  return {
    values,
    errors: isShowingErrors ? errors : {},
    hasChanges: JSON.stringify(values) !== JSON.stringify(initialValues),
    updateValues: changedValues =>
      setValues(previous => ({ ...previous, ...changedValues })),
    validate() {
      setIsShowingErrors(true);
      if (!details) {
        showToast('Check the fields marked in red.', 'error');
      }
      return details;
    },
  };
}
