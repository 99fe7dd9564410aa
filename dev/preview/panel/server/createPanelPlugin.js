import { randomUUID } from 'node:crypto';
import {
  createStaffToken,
  revokeStaffAccess,
} from '../../../../server/src/features/auth/staffAccess.js';
import { createApiClient } from '../../../createApiClient.js';
import { createPanelApi } from './createPanelApi.js';

/** A Vite plugin that adds the side panel to the preview and serves its endpoints under /panel-api. */
export function createPanelPlugin({ server, mailbox, testLogins }) {
  const tokenName = `Preview panel ${randomUUID().slice(0, 8)}`;

  return {
    name: 'calendula-panel',

    async configureServer({ middlewares }) {
      const token = await createStaffToken(server.context, {
        name: tokenName,
        role: 'pharmacist',
      });
      const staffApi = createApiClient(server.url, token);

      middlewares.use(
        '/panel-api',
        createPanelApi({ server, mailbox, testLogins, staffApi }),
      );
    },

    // Vite calls this hook once, when its server closes.
    async buildEnd() {
      await revokeStaffAccess(server.context, tokenName);
    },

    transformIndexHtml: () => [
      {
        tag: 'script',
        attrs: { type: 'module', src: '/panel/main.js' },
        injectTo: 'body',
      },
    ],
  };
}
