import { isRetryableError } from '@calendula/domain/client/apiErrors.js';
import { createFormValidator } from '@calendula/domain/client/createFormValidator.js';
import {
  ONE_TIME_CODE_LIFETIME_MINUTES,
  oneTimeCodeSchema,
} from '@calendula/domain/schemas/auth.js';
import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { z } from 'zod';
import useWrite from '../../hooks/useWrite';
import { colors } from '../../styles/colors';
import { sizes, spacing } from '../../styles/layout';
import CodeField from '../form/CodeField';
import AppText from '../view/AppText';
import LoadingRegion from '../view/LoadingRegion';
import RichText from '../view/RichText';
import ResendCodeButton from './ResendCodeButton';

const validateForm = createFormValidator(z.object({ code: oneTimeCodeSchema }));

/** Submits the code to `sendCode(code)`, a write, as soon as it is complete. `children` are further actions. */
export default function CodeForm({
  email,
  sendCode,
  onAccepted,
  resendAtMs,
  isResending,
  onResend,
  children,
}) {
  const { t } = useTranslation();
  const [submitCode, { isPending }] = useWrite(sendCode, {
    onSuccess: onAccepted,
    onError: handleError,
  });
  const form = useFormik({
    initialValues: { code: '' },
    validate: validateForm,
    onSubmit: ({ code }) => submitCode(code),
  });

  // Formik validates its rendered values, so the last digit must be set first.
  async function handleComplete(code) {
    await form.setFieldValue('code', code);
    await form.submitForm();
  }

  function handleError(error) {
    const isRejected = !isRetryableError(error);
    if (isRejected) {
      form.resetForm({ status: error.message });
    }
    return isRejected;
  }

  return (
    <View style={styles.form}>
      <AppText role="heading" variant="title" align="center">
        {t('signIn.code.title')}
      </AppText>
      <RichText
        i18nKey="signIn.code.sent"
        values={{ email, minutes: ONE_TIME_CODE_LIFETIME_MINUTES }}
        variant="bodyLarge"
        color="textSecondary"
        align="center"
        style={styles.explanation}
      />
      <CodeField
        autoFocus
        label={t('signIn.code.label')}
        value={form.values.code}
        error={form.dirty ? undefined : form.status}
        onChangeText={form.handleChange('code')}
        onComplete={handleComplete}
      />
      {isPending ? (
        <LoadingRegion style={styles.progress}>
          <ActivityIndicator color={colors.accentText} />
        </LoadingRegion>
      ) : (
        <ResendCodeButton
          resendAtMs={resendAtMs}
          isLoading={isResending}
          onPress={onResend}
        />
      )}
      {children}
      <AppText color="textSecondary" align="center">
        {t('signIn.code.spamHint')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.sm },
  explanation: { marginBottom: spacing.sm },
  progress: { justifyContent: 'center', height: sizes.touchTarget },
});
