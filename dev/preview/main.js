import { createRoot } from 'react-dom/client';
import './preview.css';

const MIN_FRAMED_WINDOW_WIDTH = 760;

// The frame loads this page again in a phone-sized iframe, so that the app's window dimensions
// and modals match the frame. The imports are dynamic so that only the inner page creates a store.
const { default: Root } =
  window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH
    ? await import('./PhoneFrame.js')
    : await import('./PreviewApp.js');

createRoot(document.getElementById('root')).render(<Root />);
