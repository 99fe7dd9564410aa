import useFieldError from '../../hooks/useFieldError';
import ErrorNotice from '../ErrorNotice';

/** The error of a list as a whole. It can take the focus, as an invalid field does. */
export default function ListError({ name }) {
  const error = useFieldError(name);

  return error ? (
    <div aria-invalid="true" tabIndex={-1}>
      <ErrorNotice message={error} />
    </div>
  ) : null;
}
