import { useField } from 'formik';
import { useTranslation } from 'react-i18next';

/**
 * Returns a formik field whose `error` is translated and set only once the field is touched.
 * An error that is not a validation key, such as a server message, is returned unchanged.
 */
export default function useFormField(name) {
  const { t, i18n } = useTranslation();
  const [{ value }, meta, { setValue, setTouched }] = useField(name);

  const errorKey = `validation.${meta.error}`;
  const error = i18n.exists(errorKey) ? t(errorKey) : meta.error;

  return {
    value,
    error: meta.touched ? error : undefined,
    setValue,
    setTouched,
  };
}
