import { hash } from 'node:crypto';
import { getActivePharmaciesJson, getServiceArea } from './queries.js';

// These bodies are large and rarely change. Express returns 304 when the ETag matches.
function sendCacheableJson(response, json) {
  response
    .set({ 'Cache-Control': 'no-cache', ETag: `"${hash('sha1', json)}"` })
    .type('json')
    .send(json);
}

export function registerPharmacyRoutes(app, { pool, clock }) {
  app.get('/pharmacies', async (request, response) => {
    sendCacheableJson(
      response,
      await getActivePharmaciesJson(pool, clock.getNow()),
    );
  });

  app.get('/delivery/area', async (request, response) => {
    sendCacheableJson(response, JSON.stringify(await getServiceArea(pool)));
  });
}
