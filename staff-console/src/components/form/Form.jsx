import { FormikProvider } from 'formik';
import { useEffect, useRef } from 'react';

/** After a failed validation, moves the focus to the first invalid field. */
export default function Form({ form, className, children }) {
  const formRef = useRef(null);
  const { submitCount, isSubmitting } = form;

  useEffect(() => {
    if (submitCount > 0 && !isSubmitting) {
      formRef.current.querySelector('[aria-invalid="true"]')?.focus();
    }
  }, [submitCount, isSubmitting]);

  return (
    <FormikProvider value={form}>
      <form
        ref={formRef}
        className={className}
        noValidate
        onSubmit={form.handleSubmit}
      >
        {children}
      </form>
    </FormikProvider>
  );
}
