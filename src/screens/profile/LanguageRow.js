import { LANGUAGES } from '@calendula/domain/schemas/users.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import RadioRow from '../../components/form/RadioRow';
import BottomSheet from '../../components/modals/BottomSheet';
import ListRow from '../../components/view/ListRow';
import {
  languageChanged,
  selectLanguage,
} from '../../redux/slices/settingsSlice';

export default function LanguageRow() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const currentLanguage = useSelector(selectLanguage);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function changeLanguage(language) {
    dispatch(languageChanged(language));
    setIsSheetVisible(false);
  }

  return (
    <>
      <ListRow
        icon="translate"
        title={t('common.language.label')}
        subtitle={t(`common.language.${currentLanguage}`)}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('common.language.label')}
        onClose={() => setIsSheetVisible(false)}
      >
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
