import { createDataStates } from '../createDataStates.js';
import { fetchProduct, LONG_NAME_PRODUCT, NEW_CUSTOMER } from '../sceneData.js';
import { fillField, goOffline, pressControl } from '../steps.js';

const chat = { route: 'Chat' };

export default [
  { name: 'chat', ...chat },
  { name: 'chat-guest', ...chat, login: null },
  { name: 'chat-empty', ...chat, login: NEW_CUSTOMER },
  {
    name: 'chat-queued',
    ...chat,
    steps: [
      goOffline(),
      fillField('chat.composer.label', 'Его принимать до еды или после?'),
      pressControl('chat.composer.send'),
    ],
  },
  {
    name: 'chat-long-name',
    ...chat,
    params: async context => ({
      product: await fetchProduct(context, LONG_NAME_PRODUCT),
    }),
  },
  {
    name: 'chat-attach-sheet',
    ...chat,
    steps: [pressControl('chat.composer.attachPhoto')],
  },
  { name: 'chat-photo', ...chat, steps: [pressControl('chat.photo.open')] },
  ...createDataStates('chat', chat),
];
