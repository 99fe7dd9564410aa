import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import AppText from '../../components/view/AppText';
import Button from '../../components/view/Button';
import {
  messageDiscarded,
  messageRequeued,
} from '../../redux/slices/chatSlice';
import { spacing } from '../../styles/layout';

export default function FailedMessageActions({
  message: { clientId, errorMessage },
}) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  return (
    <>
      <AppText role="alert" color="error" align="right">
        {errorMessage}
      </AppText>
      <View style={styles.actions}>
        <Button
          variant="plain"
          size="small"
          label={t('chat.discard')}
          onPress={() => dispatch(messageDiscarded(clientId))}
        />
        <Button
          variant="surface"
          size="small"
          icon="refresh"
          label={t('chat.resend')}
          onPress={() => dispatch(messageRequeued(clientId))}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
});
