import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { before, describe, test } from 'node:test';

import { getMetroArguments } from '../../dev/environment/settings';
import { SEED_PASSWORD } from '../../dev/seed/accounts';
import { createTemporaryDirectory, runExpo } from './expo';

const outputDirectory = createTemporaryDirectory();

function readSourceMap(platform) {
    const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
    const mapName = readdirSync(bundleDirectory).find(fileName => fileName.endsWith('.map'));
    return JSON.parse(readFileSync(path.join(bundleDirectory, mapName), 'utf8'));
}

describe('release bundles', () => {
    before(async () => {
        // The Hermes compiler has no build for Linux on Arm.
        const bytecodeArguments = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
        await runExpo([
            'export',
            '--source-maps',
            '--output-dir',
            outputDirectory,
            ...bytecodeArguments,
            ...getMetroArguments(),
        ]);
    });

    for (const platform of ['android', 'ios']) {
        test(`${platform} contains the native services`, () => {
            assert.ok(readSourceMap(platform).sources.includes('/src/platform/createNativeServices.js'));
        });

        test(`${platform} contains no development module`, () => {
            const developmentPattern = /^\/(benchmarks|dev|scripts|tests)\/|^\/src\/.*__tests__/;

            const { sources } = readSourceMap(platform);

            assert.deepEqual(
                sources.filter(source => developmentPattern.test(source)),
                [],
            );
        });

        test(`${platform} contains no test login`, () => {
            assert.ok(readSourceMap(platform).sourcesContent.every(content => !content?.includes(SEED_PASSWORD)));
        });
    }
});
