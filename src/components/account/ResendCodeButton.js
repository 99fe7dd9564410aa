import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useNow from '../../hooks/useNow';
import { spacing } from '../../styles/layout';
import Button from '../view/Button';
import RichText from '../view/RichText';

const TICK_INTERVAL_MS = 1000;

export default function ResendCodeButton({ resendAtMs, ...buttonProps }) {
  const { t } = useTranslation();
  const remainingMs = resendAtMs - useNow(TICK_INTERVAL_MS).getTime();

  return remainingMs > 0 ? (
    <RichText
      i18nKey="signIn.code.resendIn"
      values={{ time: moment.utc(remainingMs).format('m:ss') }}
      color="textSecondary"
      align="center"
      style={styles.countdown}
    />
  ) : (
    <Button
      variant="secondary"
      size="small"
      label={t('signIn.code.resend')}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: spacing.md },
});
