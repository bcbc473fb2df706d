import { createBrowserStore } from './storage';

// Metro cannot bundle sqlite-wasm, so it is served from public/.
const SQLITE_MODULE_PATH = '/sqlite/index.mjs';

async function loadSqlite() {
    const moduleUrl = window.location.origin + SQLITE_MODULE_PATH;
    const { default: initializeSqlite } = await import(/* @metro-ignore */ moduleUrl);
    return initializeSqlite();
}

function restoreSnapshot({ capi, wasm }, database, snapshot) {
    const pointer = wasm.allocFromTypedArray(snapshot);
    const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
    database.checkRc(capi.sqlite3_deserialize(database, 'main', pointer, snapshot.length, snapshot.length, flags));
}

/** Unencrypted in-memory SQLite databases, copied to IndexedDB after every commit. */
export function createDatabaseServices() {
    const snapshots = createBrowserStore('databases');

    async function openDatabase({ name }) {
        const [sqlite, snapshot] = await Promise.all([loadSqlite(), snapshots.getItem(name)]);
        const database = new sqlite.oo1.DB();
        if (snapshot) {
            restoreSnapshot(sqlite, database, snapshot);
        }

        let hasUnsavedCommit = false;
        function recordCommit() {
            hasUnsavedCommit = true;
            return sqlite.capi.SQLITE_OK;
        }
        sqlite.capi.sqlite3_commit_hook(database, recordCommit, 0);

        return {
            async execute(sql, params = []) {
                const rows = database.selectObjects(sql, params.length > 0 ? params : undefined);
                if (hasUnsavedCommit) {
                    hasUnsavedCommit = false;
                    await snapshots.setItem(name, sqlite.capi.sqlite3_js_db_export(database));
                }
                // sqlite-wasm's rows have no prototype; op-sqlite's are plain objects.
                return rows.map(row => ({ ...row }));
            },
            close: async () => database.close(),
        };
    }

    return { openDatabase, deleteDatabase: snapshots.removeItem };
}
