import { formatAddress } from '@calendula/domain/client/formatAddress.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '../../components/view/Card';
import IconButton from '../../components/view/IconButton';
import ListRow from '../../components/view/ListRow';
import { spacing } from '../../styles/layout';

export default function AddressCard({ address, onEdit, onDelete }) {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      <ListRow
        icon="home-outline"
        title={formatAddress(address)}
        subtitle={address.comment}
        hasChevron={false}
        accessibilityHint={t('addresses.form.editTitle')}
        style={styles.row}
        onPress={onEdit}
      />
      <IconButton
        icon="trash-can-outline"
        label={t('addresses.deleteAddress', { line: address.line })}
        variant="muted"
        onPress={onDelete}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xxs,
    paddingRight: spacing.xs,
  },
  row: { flex: 1 },
});
