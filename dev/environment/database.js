import { existsSync } from 'node:fs';
import os from 'node:os';
import pg from 'pg';

import { loadSettings } from './settings';

// For a URL without a host or user, use the defaults of libpq, which the server connects with.
pg.defaults.host = existsSync('/var/run/postgresql') ? '/var/run/postgresql' : '/tmp';
pg.defaults.user = os.userInfo().username;

/** Runs `sql`, with `$1`-style `params`, on the server's database and returns the rows. */
export async function queryServerDatabase(sql, params) {
    const client = new pg.Client({ connectionString: loadSettings().DATABASE_URL });
    await client.connect();
    try {
        return (await client.query(sql, params)).rows;
    } finally {
        await client.end();
    }
}
