import { useBeforeUnload } from 'react-router';

export default function useUnloadWarning(hasUnsavedInput) {
  useBeforeUnload(event => {
    if (hasUnsavedInput) {
      event.preventDefault();
    }
  });
}
