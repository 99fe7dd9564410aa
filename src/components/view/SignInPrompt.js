import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import EmptyState from './EmptyState';

export default function SignInPrompt({
  icon = 'account-outline',
  title,
  message,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      icon={icon}
      title={title}
      message={message}
      action={{
        label: t('common.signIn'),
        onPress: () => navigation.navigate('SignIn'),
      }}
    />
  );
}
