import { goOffline } from './steps.js';

/** Returns the loading, error and offline scenes of a screen that reads from the API. */
export function createDataStates(name, { steps = [], ...scene }) {
  return [
    { ...scene, name: `${name}-loading`, steps, apiState: 'pending' },
    { ...scene, name: `${name}-error`, steps, apiState: 'failing' },
    { ...scene, name: `${name}-offline`, steps: [...steps, goOffline()] },
  ];
}
