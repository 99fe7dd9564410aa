import { createFormValidator } from '@calendula/domain/client/createFormValidator.js';
import { codeRequestSchema } from '@calendula/domain/schemas/auth.js';
import { FormikProvider, useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import {
  useRequestCodeMutation,
  useVerifyCodeMutation,
} from '../../api/authApi';
import CodeForm from '../../components/account/CodeForm';
import FormTextField from '../../components/form/FormTextField';
import Button from '../../components/view/Button';
import useCodeRequest from '../../hooks/useCodeRequest';
import StepLayout from './StepLayout';

/** The email step, then the code step. */
export default function CredentialSteps({ onSignedIn }) {
  const { t } = useTranslation();
  const [sendRequest, { originalArgs: lastRequest }] = useRequestCodeMutation();
  const [verifyCode] = useVerifyCodeMutation();
  const { requestCode, isRequesting, resendAtMs, resetRequest } =
    useCodeRequest(sendRequest);

  const form = useFormik({
    initialValues: { email: '' },
    validate: createFormValidator(codeRequestSchema),
    onSubmit: values => requestCode(codeRequestSchema.parse(values)),
  });

  if (resendAtMs !== null) {
    return (
      <CodeForm
        key={resendAtMs}
        email={lastRequest.email}
        sendCode={code => verifyCode({ ...lastRequest, code })}
        resendAtMs={resendAtMs}
        isResending={isRequesting}
        onResend={() => requestCode(lastRequest)}
        onAccepted={onSignedIn}
      >
        <Button
          variant="text"
          label={t('signIn.code.changeEmail')}
          onPress={resetRequest}
        />
      </CodeForm>
    );
  }

  return (
    <FormikProvider value={form}>
      <StepLayout
        title={t('signIn.email.title')}
        message={t('signIn.email.message')}
      >
        <FormTextField
          name="email"
          label={t('signIn.email.label')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={form.submitForm}
        />
        <Button
          label={t('signIn.email.submit')}
          isLoading={isRequesting}
          onPress={form.submitForm}
        />
      </StepLayout>
    </FormikProvider>
  );
}
