import pg from 'pg';

/**
 * Returns the pool that Socket.IO's adapter uses. Its LISTEN connection is opened outside `pool`:
 * the adapter never releases one that drops or that is still opening at shutdown, which would
 * exhaust `pool` or block `pool.end()`.
 */
export function createAdapterPool({ pool, logger }) {
  let listenClient = null;
  let isClosed = false;

  async function openListenClient() {
    const client = new pg.Client(pool.options);
    client.release = () => client.end();
    client.on('error', error =>
      logger.warn({ error }, 'LISTEN connection lost'),
    );
    listenClient = client;

    await client.connect();
    return client;
  }

  return {
    query: (text, values) => pool.query(text, values),
    // The adapter retries a rejection forever, so after `close` the promise stays pending.
    connect: () => (isClosed ? new Promise(() => {}) : openListenClient()),

    async close() {
      isClosed = true;
      await listenClient?.end();
    },
  };
}
