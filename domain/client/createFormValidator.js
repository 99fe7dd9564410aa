import { getIn, setIn } from 'formik';

/** Returns a formik `validate` function that gives each invalid field its first message key. */
export function createFormValidator(schema) {
  return function validateValues(values) {
    const issues = schema.safeParse(values).error?.issues ?? [];

    return issues.reduce((errors, issue) => {
      const path = issue.path.join('.');

      return getIn(errors, path) ? errors : setIn(errors, path, issue.message);
    }, {});
  };
}
