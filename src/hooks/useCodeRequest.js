import { useState } from 'react';
import useServices from './useServices';
import useWrite from './useWrite';

/** Mails a one-time code through the mutation trigger `sendRequest`. `resendAtMs` is null until one is sent. */
export default function useCodeRequest(sendRequest) {
  const { clock } = useServices();
  const [resendAtMs, setResendAtMs] = useState(null);

  function startResendDelay(delaySeconds) {
    setResendAtMs(clock.getNow().getTime() + delaySeconds * 1000);
  }

  // A code that was mailed under a minute ago is still valid, so the customer goes on to enter it.
  function handleError({ code, details }) {
    const isAlreadySent = code === 'CODE_ALREADY_SENT';
    if (isAlreadySent) {
      startResendDelay(details.retryAfterSeconds);
    }
    return isAlreadySent;
  }

  const [requestCode, { isPending }] = useWrite(sendRequest, {
    onSuccess: ({ resendAfterSeconds }) => startResendDelay(resendAfterSeconds),
    onError: handleError,
  });

  return {
    requestCode,
    isRequesting: isPending,
    resendAtMs,
    resetRequest: () => setResendAtMs(null),
  };
}
