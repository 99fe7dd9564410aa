import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  useConfirmDeletionMutation,
  useRequestDeletionMutation,
} from '../../api/usersApi';
import CodeForm from '../../components/account/CodeForm';
import Button from '../../components/view/Button';
import Card from '../../components/view/Card';
import Notice from '../../components/view/Notice';
import Screen from '../../components/view/Screen';
import ScreenHeader from '../../components/view/ScreenHeader';
import ScreenScrollView from '../../components/view/ScreenScrollView';
import StickyFooter from '../../components/view/StickyFooter';
import useCodeRequest from '../../hooks/useCodeRequest';
import { selectUser } from '../../redux/slices/sessionSlice';
import { showToast } from '../../utils/showToast';
import DeletionConsequences from './DeletionConsequences';

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const user = useSelector(selectUser);
  const [requestDeletion] = useRequestDeletionMutation();
  const [confirmDeletion] = useConfirmDeletionMutation();
  const { requestCode, isRequesting, resendAtMs } =
    useCodeRequest(requestDeletion);
  const isCodeSent = resendAtMs !== null;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('profile.deletion.title')}
          hasCartButton={false}
        />
      }
      footer={
        !isCodeSent && (
          <StickyFooter>
            <Button
              variant="danger"
              label={t('profile.deletion.requestCode')}
              isLoading={isRequesting}
              onPress={() => requestCode()}
            />
          </StickyFooter>
        )
      }
    >
      <ScreenScrollView>
        <Notice
          tone="error"
          title={t('profile.deletion.warning')}
          message={t(
            isCodeSent
              ? 'profile.deletion.immediate'
              : 'profile.deletion.summary',
          )}
        />
        {isCodeSent ? (
          <Card>
            <CodeForm
              key={resendAtMs}
              email={user?.email}
              sendCode={code => confirmDeletion({ code })}
              resendAtMs={resendAtMs}
              isResending={isRequesting}
              onResend={() => requestCode()}
              onAccepted={() =>
                showToast(t('profile.deletion.done'), { tone: 'success' })
              }
            />
          </Card>
        ) : (
          <DeletionConsequences />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
