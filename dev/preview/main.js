import { createRoot } from 'react-dom/client';
import { phoneWindowQuery } from './phoneWindowQuery.js';
import './preview.css';

// The frame loads this page again in a phone-sized iframe, so that the app's window dimensions
// and modals match the frame. The imports are dynamic so that only the inner page creates a store.
const { default: Root } = phoneWindowQuery.matches
  ? await import('./PreviewApp.js')
  : await import('./PhoneFrame.js');

createRoot(document.getElementById('root'), {
  // A crash that the app's error boundary catches must still fail a browser test.
  onCaughtError: error => window.reportError(error),
}).render(<Root />);
