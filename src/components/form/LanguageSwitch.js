import { LANGUAGES } from '@calendula/domain/schemas/users.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  languageChanged,
  selectLanguage,
} from '../../redux/slices/settingsSlice';
import { colors } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/layout';
import AppPressable from '../view/AppPressable';
import AppText from '../view/AppText';

export default function LanguageSwitch({ style }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const selectedLanguage = useSelector(selectLanguage);

  return (
    <View
      role="radiogroup"
      aria-label={t('common.language.label')}
      style={[styles.group, style]}
    >
      {LANGUAGES.map(language => {
        const isSelected = language === selectedLanguage;

        return (
          <AppPressable
            key={language}
            role="radio"
            aria-checked={isSelected}
            style={styles.touchTarget}
            onPress={() => dispatch(languageChanged(language))}
          >
            <View style={[styles.option, isSelected && styles.selected]}>
              <AppText
                weight={isSelected ? 'bold' : 'regular'}
                color={isSelected ? 'accentText' : 'textSecondary'}
              >
                {t(`common.language.${language}`)}
              </AppText>
            </View>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  touchTarget: { justifyContent: 'center', minHeight: sizes.touchTarget },
  option: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.accentTintStrong },
});
