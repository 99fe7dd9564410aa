import { LANGUAGES } from '@calendula/domain/schemas/users.js';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import RadioRow from '../../components/form/RadioRow';
import BottomSheet from '../../components/modals/BottomSheet';
import ListRow from '../../components/view/ListRow';
import useSheet from '../../hooks/useSheet';
import {
  languageChanged,
  selectLanguage,
} from '../../redux/slices/settingsSlice';

export default function LanguageRow() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const currentLanguage = useSelector(selectLanguage);
  const { sheetProps, openSheet, closeSheet } = useSheet();

  function changeLanguage(language) {
    dispatch(languageChanged(language));
    closeSheet();
  }

  return (
    <>
      <ListRow
        icon="translate"
        title={t('common.language.label')}
        subtitle={t(`common.language.${currentLanguage}`)}
        onPress={openSheet}
      />
      <BottomSheet {...sheetProps} title={t('common.language.label')}>
        {LANGUAGES.map(language => (
          <RadioRow
            key={language}
            title={t(`common.language.${language}`)}
            isSelected={language === currentLanguage}
            onPress={() => changeLanguage(language)}
          />
        ))}
      </BottomSheet>
    </>
  );
}
