import { isInServiceArea } from '@calendula/domain/geo.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useGetServiceAreaQuery } from '../../api/pharmaciesApi';
import Notice from '../../components/view/Notice';
import useFormField from '../../hooks/useFormField';
import { spacing } from '../../styles/layout';

const TONES_BY_STATUS = {
  missing: 'info',
  unchecked: 'info',
  noDelivery: 'pending',
  inside: 'success',
  outside: 'error',
};

function getPointStatus(point, serviceArea) {
  if (!point) {
    return 'missing';
  }
  if (!serviceArea) {
    return 'unchecked';
  }
  if (serviceArea.features.length === 0) {
    return 'noDelivery';
  }

  return isInServiceArea(point, serviceArea) ? 'inside' : 'outside';
}

export default function AddressPointNotice({ name }) {
  const { t } = useTranslation();
  const { value: point, error } = useFormField(name);
  const { currentData: serviceArea } = useGetServiceAreaQuery();
  const status = getPointStatus(point, serviceArea);

  return (
    <Notice
      tone={error ? 'error' : TONES_BY_STATUS[status]}
      message={error ?? t(`addresses.form.point.${status}`)}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: 0,
  },
});
