/* eslint-env jest */
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });

// The real server responds at any moment, also while a test awaits a factory, so
// updates outside act() are expected. Testing Library still wraps its own events.
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});
