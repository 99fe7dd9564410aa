import { signedIn, signedOut } from '../../../src/redux/slices/sessionSlice.js';
import { onboardingCompleted } from '../../../src/redux/slices/settingsSlice.js';
import PanelSection from './PanelSection.js';
import { useCreateSessionMutation, useGetLoginsQuery } from './panelApi.js';

function startSession({ user, ...tokens }) {
  return async (dispatch, _getState, { apiClient }) => {
    await apiClient.startSession(tokens);
    dispatch(signedIn(user));
    dispatch(onboardingCompleted());
  };
}

export default function TestLogins({ store, user }) {
  const { data } = useGetLoginsQuery();
  const [createSession, { error, isLoading }] = useCreateSessionMutation();

  async function handleSignIn(email) {
    const { data: session } = await createSession(email);
    if (!session) {
      return;
    }

    if (user) {
      store.dispatch(signedOut());
    }
    await store.dispatch(startSession(session));
  }

  if (!data?.items.length) {
    return null;
  }

  return (
    <PanelSection title="Test logins" error={error}>
      {data.items.map(({ email, description, role }) => (
        <div key={email} className="panel-row">
          <span title={description}>{email}</span>
          {role ? (
            <a href={data.consoleUrl} target="_blank" rel="noreferrer">
              Console
            </a>
          ) : (
            <button
              type="button"
              aria-label={`Use ${email}`}
              disabled={isLoading || email === user?.email}
              onClick={() => handleSignIn(email)}
            >
              Use
            </button>
          )}
        </div>
      ))}
    </PanelSection>
  );
}
