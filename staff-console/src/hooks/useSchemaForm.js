import { createFormValidator } from '@calendula/domain/client/createFormValidator.js';
import { useFormik } from 'formik';

/**
 * `onSubmit` receives the output of `schema` and resolves with `{data}` or `{error}`, as a mutation does.
 * The error's message becomes the form's `status`.
 */
export default function useSchemaForm({
  initialValues,
  schema,
  onSubmit,
  onSuccess,
}) {
  return useFormik({
    initialValues,
    validate: createFormValidator(schema),
    async onSubmit(values, { setStatus }) {
      setStatus(undefined);
      const { data, error } = await onSubmit(schema.parse(values));

      if (error) {
        setStatus(error.message);
      } else {
        onSuccess?.(data);
      }
    },
  });
}
