import { getIn, useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

/** The translated error of a field once its form was submitted. A list's row errors are not the list's. */
export default function useFieldError(name) {
  const { t } = useTranslation();
  const { errors, submitCount } = useFormikContext();
  const error = getIn(errors, name);

  return submitCount > 0 && typeof error === 'string'
    ? t(`validation.${error}`)
    : null;
}
