import { closeOfflineSessions, openOfflineSession } from '../../../tests/support/offlineSession';
import { createAutosave } from '../autosave';

const DELAY_MS = 1000;

let session;
let saveChanges;
let autosave;

beforeEach(async () => {
    session = await openOfflineSession();
    saveChanges = jest.fn();
    autosave = createAutosave(session, { delayMs: DELAY_MS, saveChanges });
    jest.useFakeTimers();
});

afterEach(async () => {
    jest.useRealTimers();
    await closeOfflineSessions();
});

test('a later change does not postpone the save', async () => {
    autosave.scheduleSave();
    await jest.advanceTimersByTimeAsync(DELAY_MS - 1);

    autosave.scheduleSave();
    await jest.advanceTimersByTimeAsync(1);

    expect(saveChanges).toHaveBeenCalledTimes(1);
});

test('an explicit save cancels the scheduled one', async () => {
    autosave.scheduleSave();

    await autosave.save();
    await jest.advanceTimersByTimeAsync(DELAY_MS);

    expect(saveChanges).toHaveBeenCalledTimes(1);
});

test.each(['inactive', 'background'])('the app state %s saves at once', async appState => {
    session.services.appState.setState(appState);
    await jest.advanceTimersByTimeAsync(0);

    expect(saveChanges).toHaveBeenCalledTimes(1);
});

test('closing the session saves', async () => {
    jest.useRealTimers();

    await session.close();

    expect(saveChanges).toHaveBeenCalledTimes(1);
});

test('closing rejects when the last save fails', async () => {
    saveChanges.mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(autosave.close()).rejects.toThrow('ENOSPC');
});

test('a closed autosave ignores the app state', async () => {
    await autosave.close();
    saveChanges.mockClear();

    session.services.appState.setState('background');
    await jest.advanceTimersByTimeAsync(0);

    expect(saveChanges).not.toHaveBeenCalled();
});
