import { mdiCheckCircleOutline } from '@mdi/js';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Icon from '../components/Icon';
import { selectToast, toastHidden } from '../redux/toastSlice';

const TOAST_DURATION_MS = 4000;

export default function Toast() {
  const dispatch = useDispatch();
  const toast = useSelector(selectToast);

  useEffect(() => {
    if (!toast.message) {
      return undefined;
    }

    const timer = setTimeout(() => dispatch(toastHidden()), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, dispatch]);

  return (
    <div className="toast" role="status">
      {toast.message && (
        <p className="tone-dark">
          <Icon path={mdiCheckCircleOutline} />
          {toast.message}
        </p>
      )}
    </div>
  );
}
