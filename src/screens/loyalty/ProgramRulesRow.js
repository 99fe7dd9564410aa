import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import BottomSheet from '../../components/modals/BottomSheet';
import ListCard from '../../components/view/ListCard';
import ListRow from '../../components/view/ListRow';
import ProgramRules from './ProgramRules';

export default function ProgramRulesRow() {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <ListCard>
        <ListRow
          icon="help-circle-outline"
          title={t('loyalty.rules.title')}
          onPress={() => setIsSheetVisible(true)}
        />
      </ListCard>
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('loyalty.rules.title')}
        onClose={() => setIsSheetVisible(false)}
      >
        <ProgramRules style={styles.rules} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  rules: { paddingHorizontal: 0 },
});
