import { randomUUID } from 'node:crypto';
import path from 'node:path';
import sharp from 'sharp';
import { saveAttachment } from '../../server/src/features/chat/attachments.js';
import {
  markMessagesRead,
  sendMessage,
} from '../../server/src/features/chat/messages.js';
import { IMAGE_CACHE_DIRECTORY } from './directories.js';
import { renderPackImages } from './images/renderImages.js';
import { OTHER_CUSTOMERS } from './sampleOrders.js';
import { getProductRow } from './sampleTables.js';
import { ANNA, PHARMACIST } from './testLogins.js';

const [OLGA, PAVEL] = OTHER_CUSTOMERS;

/** Oldest first. The doctor's thread stays empty. */
const SAMPLE_MESSAGES = [
  {
    customer: ANNA,
    sentAt: { daysAgo: 1, time: '19:47' },
    text: 'Есть аналог подешевле?',
    photoProductName: 'Нурофен Форте',
  },
  {
    customer: ANNA,
    isReply: true,
    sentAt: { daysAgo: 1, time: '19:51' },
    text: 'Добрый вечер, Анна! Да, вот препарат с тем же действующим веществом и в той же дозировке.',
  },
  {
    customer: ANNA,
    isReply: true,
    sentAt: { daysAgo: 1, time: '19:52' },
    productName: 'Ибупрофен',
  },
  {
    customer: ANNA,
    sentAt: { minutesAgo: 25 },
    text: 'Спасибо! Его принимать до еды или после?',
  },
  {
    customer: ANNA,
    isReply: true,
    sentAt: { minutesAgo: 21 },
    text: 'После еды, запивая водой. Если за три дня не станет лучше, обратитесь к врачу.',
  },
  {
    customer: PAVEL,
    sentAt: { minutesAgo: 12 },
    text: 'Здравствуйте! До дома ехать час. Нужна ли термосумка?',
    productName: 'Лантус СолоСтар',
  },
  {
    customer: OLGA,
    sentAt: { minutesAgo: 3 },
    text: 'Может ли муж забрать мой заказ по коду?',
  },
];

async function uploadPackPhoto(server, { userId, productName }) {
  const [fileName] = await renderPackImages(getProductRow(productName));
  const bytes = await sharp(path.join(IMAGE_CACHE_DIRECTORY, fileName))
    .resize(800, 600)
    .toBuffer();

  return (await saveAttachment(server.context, { userId, bytes })).attachment;
}

export async function loadSampleChat({
  server,
  setClock,
  signIn,
  getProductId,
}) {
  const { user: pharmacist } = await signIn(PHARMACIST);

  for (const sample of SAMPLE_MESSAGES) {
    const { isReply, text = '', productName, photoProductName } = sample;
    setClock(sample.sentAt);
    const userId = (await signIn(sample.customer)).user.id;

    const { sequence } = await sendMessage(server.context, {
      userId,
      staff: isReply ? pharmacist : null,
      input: {
        clientId: randomUUID(),
        text,
        productId: productName && getProductId(productName),
        attachment:
          photoProductName &&
          (await uploadPackPhoto(server, {
            userId,
            productName: photoProductName,
          })),
      },
    });
    if (!isReply) {
      await markMessagesRead(server.context, {
        userId,
        readSequence: sequence,
      });
    }
  }
}
