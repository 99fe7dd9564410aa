import { ApiProvider } from '@reduxjs/toolkit/query/react';
import { createPortal } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { phoneWindowQuery } from '../phoneWindowQuery.js';
import CollapsiblePanel from './CollapsiblePanel.js';
import Panel from './Panel.js';
import './panel.css';
import { panelApi } from './panelApi.js';

const root = createRoot(
  document.body.appendChild(document.createElement('div')),
);

function renderPanel() {
  // Only the outermost window receives the app.
  const app = window.calendulaPreview;
  if (!app) {
    return;
  }

  const sideContainer = document.getElementById('panel');
  root.render(
    <ApiProvider api={panelApi}>
      {sideContainer && !phoneWindowQuery.matches ? (
        createPortal(<Panel app={app} />, sideContainer)
      ) : (
        <CollapsiblePanel app={app} />
      )}
    </ApiProvider>,
  );
}

window.addEventListener('calendulaPreviewReady', renderPanel);
phoneWindowQuery.addEventListener('change', renderPanel);
renderPanel();
