import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import BottomSheet from '../../components/modals/BottomSheet';
import ListCard from '../../components/view/ListCard';
import ListRow from '../../components/view/ListRow';
import useSheet from '../../hooks/useSheet';
import ProgramRules from './ProgramRules';

export default function ProgramRulesRow() {
  const { t } = useTranslation();
  const { sheetProps, openSheet } = useSheet();

  return (
    <>
      <ListCard>
        <ListRow
          icon="help-circle-outline"
          title={t('loyalty.rules.title')}
          onPress={openSheet}
        />
      </ListCard>
      <BottomSheet {...sheetProps} title={t('loyalty.rules.title')}>
        <ProgramRules style={styles.rules} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  rules: { paddingHorizontal: 0 },
});
