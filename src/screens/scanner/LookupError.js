import { isConnectionError } from '@calendula/domain/client/apiErrors.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/view/Button';
import ListRow from '../../components/view/ListRow';
import { spacing } from '../../styles/layout';

function describeError(t, error) {
  if (error.status === 404) {
    return {
      icon: 'barcode-off',
      tone: 'accent',
      title: t('scanner.notFound.title'),
      subtitle: t('scanner.notFound.message'),
    };
  }
  if (isConnectionError(error)) {
    return {
      icon: 'cloud-off-outline',
      tone: 'info',
      title: t('scanner.offline.title'),
      subtitle: t('scanner.offline.message'),
    };
  }

  return {
    icon: 'cloud-alert-outline',
    tone: 'error',
    title: t('common.loadFailed'),
    subtitle: error.message,
  };
}

export default function LookupError({ lookup }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const action =
    lookup.error.status === 404
      ? {
          label: t('scanner.notFound.action'),
          onPress: () =>
            navigation.replace('Search', { initialFocus: 'field' }),
        }
      : { label: t('common.retry'), onPress: lookup.retryLookup };

  return (
    <View>
      <ListRow
        accessible
        role="alert"
        aria-live="polite"
        style={styles.summary}
        {...describeError(t, lookup.error)}
      />
      <View style={styles.actions}>
        <Button
          variant="secondary"
          label={t('scanner.scanAgain')}
          style={styles.action}
          onPress={lookup.clearCode}
        />
        <Button style={styles.action} {...action} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: 0, paddingBottom: spacing.md },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1, paddingHorizontal: spacing.sm },
});
