import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

/**
 * A Socket.IO client socket that replays the chat protocol without a server: `message:send`
 * gets an ack and `message:new`. `queueOutcomes` overrides the acks of the next events.
 */
export function createFakeSocket() {
  const emitter = new EventEmitter();
  const conversationId = randomUUID();
  const outcomes = [];
  let sequence = 0;

  const socket = {
    connected: false,
    connectionCount: 0,
    sentPayloads: [],
    on: (eventName, listener) => emitter.on(eventName, listener),
    emitServerEvent: (eventName, payload) => emitter.emit(eventName, payload),

    connect() {
      socket.connected = true;
      socket.connectionCount += 1;
      emitter.emit('connect');
    },

    disconnect() {
      socket.connected = false;
    },

    timeout: () => socket,

    async emitWithAck(_eventName, payload) {
      socket.sentPayloads.push(payload);
      const outcome = outcomes.shift();
      if (outcome instanceof Error) {
        throw outcome;
      }

      const { clientId, text } = payload;
      return (
        outcome ?? {
          message: socket.pushMessage({ sender: 'user', clientId, text }),
        }
      );
    },

    /** An outcome is an ack, or an Error for an ack that times out. */
    queueOutcomes(...nextOutcomes) {
      outcomes.push(...nextOutcomes);
    },

    /** Emits `message:new`, by default from the pharmacist. */
    pushMessage(fields) {
      sequence += 1;
      const message = {
        id: randomUUID(),
        conversationId,
        sequence,
        clientId: randomUUID(),
        sender: 'agent',
        attachment: null,
        attachmentSize: null,
        productId: null,
        product: null,
        sentAt: '2027-01-14T11:20:00.000Z',
        delivery: 'sent',
        ...fields,
      };

      emitter.emit('message:new', message);
      return message;
    },
  };

  return socket;
}
