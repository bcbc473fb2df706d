import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { runProcess } from '../dev/environment/processes';
import { runPythonModule } from '../dev/environment/server';
import { runMain } from './runMain';

const DOCUMENT_PATH = 'server/openapi.json';
const TYPES_PATH = 'src/global/api/schema.d.ts';

async function buildDocument() {
    const directory = await mkdtemp(path.join(os.tmpdir(), 'letterlock-openapi-'));
    const outputPath = path.join(directory, 'openapi.json');
    try {
        await runPythonModule(['dev', 'openapi', outputPath]);
        return await readFile(outputPath, 'utf8');
    } finally {
        await rm(directory, { recursive: true });
    }
}

runMain(async () => {
    const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
    const document = await buildDocument();
    if (!values.check) {
        await writeFile(DOCUMENT_PATH, document);
    } else if (document !== (await readFile(DOCUMENT_PATH, 'utf8'))) {
        throw new Error(`${DOCUMENT_PATH} is out of date: run "npm run api:generate".`);
    }
    await runProcess('npx', [
        'openapi-typescript',
        DOCUMENT_PATH,
        '--output',
        TYPES_PATH,
        ...(values.check ? ['--check'] : []),
    ]);
});
