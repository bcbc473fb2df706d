import { pick } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';

import { createFileSystem } from '../../../dev/fakes/fileSystem';
import { createFilePickers } from '../filePickers';

jest.mock('@react-native-documents/picker', () => ({
    errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
    pick: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

const REPORTED_COPY_NAME = 'rn_image_picker_lib_temp_1.jpg';

let fileSystem;
let filePickers;

/** Picks a photo while the cache directory also holds `otherFileName`, and returns the names of the files that remain. */
async function pickPhotoBeside(otherFileName) {
    const { cacheDirectory } = fileSystem;
    await fileSystem.writeText(`${cacheDirectory}/${REPORTED_COPY_NAME}`, 'photo');
    await fileSystem.writeText(`${cacheDirectory}/${otherFileName}`, 'other');
    launchImageLibrary.mockResolvedValue({ assets: [{ uri: `file://${cacheDirectory}/${REPORTED_COPY_NAME}` }] });
    await filePickers.pickPhotos({ limit: 1 });
    return (await fileSystem.listFiles(cacheDirectory)).map(file => file.name);
}

beforeEach(() => {
    fileSystem = createFileSystem();
    filePickers = createFilePickers(fileSystem);
});

afterEach(() => fileSystem.remove(fileSystem.rootDirectory));

test('only the reported copy of a picked photo remains', async () => {
    expect(await pickPhotoBeside('rn_image_picker_lib_temp_2.jpg')).toEqual([REPORTED_COPY_NAME]);
});

test("picking a photo keeps other libraries' cache files", async () => {
    expect(await pickPhotoBeside('font.ttf')).toContain('font.ttf');
});

test('the type image/jpg is corrected to image/jpeg', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///tmp/1.jpg', type: 'image/jpg' }] });

    expect(await filePickers.pickPhotos({ limit: 1 })).toMatchObject([{ contentType: 'image/jpeg' }]);
});

test('a cancelled photo picker returns no file', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });

    expect(await filePickers.pickPhotos({ limit: 1 })).toEqual([]);
});

test('a cancelled document picker returns no file', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await filePickers.pickDocuments({ limit: 1 })).toEqual([]);
});
