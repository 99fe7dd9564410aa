import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import useServices from '../../hooks/useServices';
import { selectUnreadCount } from '../../redux/slices/chatSelectors';
import { markThreadRead } from '../../redux/thunks/chatThunks';

/** While the thread is visible, announces new replies to a screen reader and marks them read. */
export default function useMarkThreadRead() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { appState } = useServices();
  const unreadCount = useSelector(selectUnreadCount);
  const isFocused = useIsFocused();
  const [isAppActive, setIsAppActive] = useState(true);

  useEffect(() => appState.subscribe(setIsAppActive), [appState]);

  useEffect(() => {
    if (isFocused && isAppActive && unreadCount > 0) {
      AccessibilityInfo.announceForAccessibility(
        t('chat.unread', { count: unreadCount }),
      );
      dispatch(markThreadRead());
    }
  }, [dispatch, isAppActive, isFocused, t, unreadCount]);
}
