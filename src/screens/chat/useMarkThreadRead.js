import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import useIsScreenVisible from '../../hooks/useIsScreenVisible';
import { selectUnreadCount } from '../../redux/slices/chatSelectors';
import { markThreadRead } from '../../redux/thunks/chatThunks';

/** While the thread is visible, announces new replies to a screen reader and marks them read. */
export default function useMarkThreadRead() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const unreadCount = useSelector(selectUnreadCount);
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    if (isVisible && unreadCount > 0) {
      AccessibilityInfo.announceForAccessibility(
        t('chat.unread', { count: unreadCount }),
      );
      dispatch(markThreadRead());
    }
  }, [dispatch, isVisible, t, unreadCount]);
}
