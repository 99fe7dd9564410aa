import { ApiProvider } from '@reduxjs/toolkit/query/react';
import { createRoot } from 'react-dom/client';
import CollapsiblePanel from './CollapsiblePanel.js';
import Panel from './Panel.js';
import './panel.css';
import { panelApi } from './panelApi.js';

let root;

function renderPanel() {
  const sideContainer = document.getElementById('panel');
  const Root = sideContainer ? Panel : CollapsiblePanel;

  // A reload of the frame replaces the app's store and services.
  root?.unmount();
  root = createRoot(
    sideContainer ?? document.body.appendChild(document.createElement('aside')),
  );
  root.render(
    <ApiProvider api={panelApi}>
      <Root app={window.calendulaPreview} />
    </ApiProvider>,
  );
}

// Only the outermost window receives the app and its event.
window.addEventListener('calendulaPreviewReady', renderPanel);
if (window.calendulaPreview) {
  renderPanel();
}
