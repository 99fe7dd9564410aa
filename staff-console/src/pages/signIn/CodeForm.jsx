import {
  codeVerificationSchema,
  ONE_TIME_CODE_LENGTH,
} from '@calendula/domain/schemas/auth.js';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useVerifyCodeMutation } from '../../api/authApi';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import CodeField from '../../components/form/CodeField';
import Form from '../../components/form/Form';
import useNow from '../../hooks/useNow';
import useSchemaForm from '../../hooks/useSchemaForm';
import { signIn } from '../../redux/sessionSlice';

const MS_PER_SECOND = 1000;

export default function CodeForm({ email, resendAtMs, onResend, onBack }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const now = useNow(MS_PER_SECOND);
  const [verifyCode] = useVerifyCodeMutation();
  const form = useSchemaForm({
    initialValues: { email, code: '' },
    schema: codeVerificationSchema,
    onSubmit: verifyCode,
    onSuccess: tokens => dispatch(signIn(tokens)),
  });

  const remainingSeconds = Math.ceil((resendAtMs - now) / MS_PER_SECOND);

  async function handleResend() {
    const { error } = await onResend();
    form.setStatus(error?.message);
  }

  return (
    <Form form={form} className="stack">
      <h2>{t('signIn.codeTitle')}</h2>
      <p className="secondary">{t('signIn.codeHint', { email })}</p>
      <CodeField
        name="code"
        label={t('signIn.code')}
        length={ONE_TIME_CODE_LENGTH}
        autoComplete="one-time-code"
        autoFocus
      />
      <ErrorNotice message={form.status} />
      <Button type="submit" variant="primary" isBusy={form.isSubmitting}>
        {t('signIn.submit')}
      </Button>
      <Button disabled={remainingSeconds > 0} onClick={handleResend}>
        {remainingSeconds > 0
          ? t('signIn.resendAfter', { remainingSeconds })
          : t('signIn.resend')}
      </Button>
      <Button variant="plain" onClick={onBack}>
        {t('signIn.changeEmail')}
      </Button>
    </Form>
  );
}
