import { LANGUAGES } from '@calendula/domain/schemas/users.js';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import SegmentedControl from '../components/SegmentedControl';
import { changeSettings, selectSettings } from '../redux/settingsSlice';

export default function LanguageSwitch() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);

  return (
    <SegmentedControl
      label={t('common.language.label')}
      options={LANGUAGES}
      getOptionLabel={language => t(`common.language.${language}`)}
      value={settings.language}
      onChange={language => dispatch(changeSettings({ language }))}
    />
  );
}
