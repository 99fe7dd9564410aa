import { mdiVolumeHigh, mdiVolumeOff } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Icon from '../components/Icon';
import { changeSettings, selectSettings } from '../redux/settingsSlice';
import { playOrderSound } from './orderSound';

export default function SoundToggle() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { isSoundEnabled } = useSelector(selectSettings);

  function handleClick() {
    dispatch(changeSettings({ isSoundEnabled: !isSoundEnabled }));

    if (!isSoundEnabled) {
      playOrderSound();
    }
  }

  return (
    <button type="button" className="navigation__item" onClick={handleClick}>
      <Icon path={isSoundEnabled ? mdiVolumeHigh : mdiVolumeOff} />
      {t(isSoundEnabled ? 'sound.enabled' : 'sound.disabled')}
    </button>
  );
}
