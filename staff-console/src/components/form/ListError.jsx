import useFormErrors from '../../hooks/useFormErrors';
import ErrorNotice from '../ErrorNotice';

/** The error of a list as a whole. It can take the focus, as an invalid field does. */
export default function ListError({ name }) {
  const error = useFormErrors().getFieldError(name);

  return error ? (
    <div aria-invalid="true" tabIndex={-1}>
      <ErrorNotice message={error} />
    </div>
  ) : null;
}
