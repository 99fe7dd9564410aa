import { getIn, useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

export default function useFormErrors() {
  const { t } = useTranslation();
  const { errors, submitCount } = useFormikContext();

  /** Returns null before the first submission, and for a list whose only errors are in its rows. */
  function getFieldError(name) {
    const error = getIn(errors, name);

    return submitCount > 0 && typeof error === 'string'
      ? t(`validation.${error}`)
      : null;
  }

  return { getFieldError };
}
