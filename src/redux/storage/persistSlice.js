import { createMigrate, persistReducer } from 'redux-persist';

function hasMigrationPath(migrations, storedVersion, version) {
  let reachedVersion = storedVersion;
  while (migrations[reachedVersion + 1]) {
    reachedVersion += 1;
  }

  return reachedVersion === version;
}

/**
 * `config` is redux-persist's. `migrations[N]` converts the stored state of version N - 1 to
 * version N. A stored state that they cannot bring to `config.version` is discarded.
 */
export function persistSlice(reducer, { migrations = {}, ...config }) {
  const applyMigrations = createMigrate(migrations);

  async function migrateState(storedState, version) {
    return hasMigrationPath(migrations, storedState?._persist?.version, version)
      ? applyMigrations(storedState, version)
      : undefined;
  }

  // After the default timeout, a slow read would be overwritten with the initial state.
  return persistReducer(
    { ...config, migrate: migrateState, timeout: 0 },
    reducer,
  );
}
