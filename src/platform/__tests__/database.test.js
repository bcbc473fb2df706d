import { isSQLCipher, open } from '@op-engineering/op-sqlite';

import { openDatabase } from '../database';

jest.mock('@dr.pogodin/react-native-fs', () => ({ DocumentDirectoryPath: '/documents', mkdir: jest.fn() }));
jest.mock('@op-engineering/op-sqlite', () => ({ isSQLCipher: jest.fn(() => true), open: jest.fn() }));
jest.mock('react-native-quick-base64', () => ({ toByteArray: text => new Uint8Array(Buffer.from(text, 'base64')) }));

const KEY_HEX = '0af0'.repeat(16);
const OPTIONS = { name: 'test.db', encryptionKey: Buffer.from(KEY_HEX, 'hex').toString('base64') };

test('SQLCipher receives the key in its raw form', async () => {
    await openDatabase(OPTIONS);

    expect(open).toHaveBeenCalledWith(expect.objectContaining({ encryptionKey: `x'${KEY_HEX}'` }));
});

test('a build without SQLCipher opens no database', async () => {
    isSQLCipher.mockReturnValueOnce(false);

    await expect(openDatabase(OPTIONS)).rejects.toThrow('without SQLCipher');
});
