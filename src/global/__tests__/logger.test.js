import { reportBackgroundError } from '../logger';

test('no line of an error message is logged', () => {
    const logWarning = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    reportBackgroundError(new Error('Cannot parse:\nconfidential text'));

    expect(JSON.stringify(logWarning.mock.calls)).not.toContain('confidential');
});
