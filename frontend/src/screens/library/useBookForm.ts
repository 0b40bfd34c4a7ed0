import {
  parseBookForm,
  type BookDetails,
  type BookForm,
  type BookFormErrors,
} from '@reading-focus/domain/bookForm';
import { useState } from 'react';
import { showToast } from '../../components/Toast';
import { useFormValues, type FormValues } from '../../hooks/useFormValues';

export interface BookFormState extends FormValues<BookForm> {
  /** Empty until the first `validate`, so that an untouched form shows none. */
  errors: BookFormErrors;

  /** Null when a field is invalid. */
  validate: () => BookDetails | null;
}

export function useBookForm(initialValues: BookForm): BookFormState {
  const form = useFormValues(initialValues);
  const [isShowingErrors, setIsShowingErrors] = useState(false);
  const { details, errors } = parseBookForm(form.values);
  return {
    ...form,
    errors: isShowingErrors ? errors : {},
    validate() {
      setIsShowingErrors(true);
      if (!details) {
        showToast('Check the fields marked in red.', 'error');
      }
      return details;
    },
  };
}
