import { mdiVolumeOff } from '@mdi/js';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Icon from '../components/Icon';
import { selectSettings } from '../redux/settingsSlice';
import { isAudioBlocked, subscribeToAudioState } from './orderSound';

export default function SoundPrompt() {
  const { t } = useTranslation();
  const { isSoundEnabled } = useSelector(selectSettings);
  const isBlocked = useSyncExternalStore(subscribeToAudioState, isAudioBlocked);

  if (!isSoundEnabled || !isBlocked) {
    return null;
  }

  return (
    <p className="banner tone-pending">
      <Icon path={mdiVolumeOff} />
      {t('sound.blocked')}
    </p>
  );
}
