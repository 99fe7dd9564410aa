// First, because zod reads its configuration when a schema is created.
import './configureZod';
import './i18n';
import './styles/index.css';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { Provider } from 'react-redux';
import { RouterProvider } from 'react-router/dom';
import { createStore } from './redux/createStore';
import { router } from './router';
import { applyDesignTokens } from './styles/applyDesignTokens';

applyDesignTokens(document.documentElement);

createRoot(document.getElementById('root')).render(
  <StrictMode>
    <Provider store={createStore()}>
      <RouterProvider router={router} />
    </Provider>
  </StrictMode>,
);
