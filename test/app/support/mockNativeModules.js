/* eslint-env jest */
import { Buffer } from 'node:buffer';
import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The stack navigator and react-native-modal use the deprecated InteractionManager.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => {
  const warnOnce = jest.requireActual(
    'react-native/Libraries/Utilities/warnOnce',
  ).default;

  return {
    default: (key, message) =>
      key !== 'interaction-manager-deprecated' && warnOnce(key, message),
  };
});

// The preset's mock does not call onDismiss, which iOS does after it has removed a modal.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const PresetModal = jest.requireActual(
    '@react-native/jest-preset/jest/mocks/Modal',
  ).default;

  class Modal extends PresetModal {
    componentDidUpdate(previousProps) {
      if (previousProps.visible && !this.props.visible) {
        this.props.onDismiss?.();
      }
    }
  }

  return { default: Modal };
});

// React Native implements FileReader natively, and Node has none.
global.FileReader = class {
  async readAsDataURL(blob) {
    const bytes = Buffer.from(await blob.arrayBuffer());

    this.result = `data:${blob.type};base64,${bytes.toString('base64')}`;
    this.onload();
  }
};
