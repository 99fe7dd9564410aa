import { useState } from 'react';
import { useRequestCodeMutation } from '../../api/authApi';
import StandalonePage from '../../shell/StandalonePage';
import CodeForm from './CodeForm';
import EmailForm from './EmailForm';

export default function SignInPage() {
  const [requestCode] = useRequestCodeMutation();
  const [codeRequest, setCodeRequest] = useState({
    email: '',
    resendAtMs: null,
  });

  async function sendCode({ email }) {
    const { data, error } = await requestCode({ email });

    // A code that was mailed under a minute ago is still valid.
    if (error && error.code !== 'CODE_ALREADY_SENT') {
      return { error };
    }

    const delaySeconds =
      data?.resendAfterSeconds ?? error.details.retryAfterSeconds;
    setCodeRequest({ email, resendAtMs: Date.now() + delaySeconds * 1000 });
    return {};
  }

  return (
    <StandalonePage>
      {codeRequest.resendAtMs ? (
        <CodeForm
          key={codeRequest.resendAtMs}
          {...codeRequest}
          onResend={() => sendCode(codeRequest)}
          onBack={() => setCodeRequest({ ...codeRequest, resendAtMs: null })}
        />
      ) : (
        <EmailForm initialEmail={codeRequest.email} onSubmit={sendCode} />
      )}
    </StandalonePage>
  );
}
