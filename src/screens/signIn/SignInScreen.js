import { isProfileComplete } from '@calendula/domain/schemas/users.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Screen from '../../components/view/Screen';
import ScreenScrollView from '../../components/view/ScreenScrollView';
import { spacing } from '../../styles/layout';
import ContactStep from './ContactStep';
import CredentialSteps from './CredentialSteps';
import SignInHero from './SignInHero';

export default function SignInScreen({ navigation }) {
  const [isContactNeeded, setIsContactNeeded] = useState(false);

  // The customer may have gone back while the request was in flight.
  function closeScreen() {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function handleSignedIn(user) {
    if (isProfileComplete(user)) {
      closeScreen();
    } else {
      setIsContactNeeded(true);
    }
  }

  return (
    <Screen
      background="surface"
      header={<SignInHero hasLogo={!isContactNeeded} />}
    >
      <ScreenScrollView contentContainerStyle={styles.content}>
        {isContactNeeded ? (
          <ContactStep onSaved={closeScreen} />
        ) : (
          <CredentialSteps onSignedIn={handleSignedIn} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xl },
});
