import { getContentType, getSafeFileName, sanitizeFileName } from '../fileNames';

test.each([
    ['../../databases/letterlock.db', '_.._databases_letterlock.db'],
    ['C:\\Windows\\evil.exe', 'C__Windows_evil.exe'],
    ['..', 'file'],
    ['.pdf', 'file.pdf'],
    ['line\nbreak\0.txt', 'line_break_.txt'],
    ['invoice\u202efdp.exe', 'invoice_fdp.exe'],
    ['lone\ud83d.txt', 'lone_.txt'],
])('the unsafe name %j becomes %j', (fileName, expectedName) => {
    expect(sanitizeFileName(fileName)).toBe(expectedName);
});

test.each(['Résumé (final) #2 100%.pdf', '契約書.docx', '🏔️ ridge.jpg'])('the name %s is unchanged', fileName => {
    expect(sanitizeFileName(fileName)).toBe(fileName);
});

test('a long name is cut between characters and keeps its extension', () => {
    expect(sanitizeFileName(`${'契'.repeat(300)}.pdf`)).toBe(`${'契'.repeat(66)}.pdf`);
});

test('an unnamed part is named after its content type', () => {
    expect(getSafeFileName({ fileName: null, contentType: 'text/calendar' })).toBe('file.ics');
});

test.each([
    ['Invoice.PDF', 'application/octet-stream', 'application/pdf'],
    ['ridge.jpeg', null, 'image/jpeg'],
    ['ridge.jpg', 'image/png', 'image/png'],
    [null, '', 'application/octet-stream'],
])('the file %j labelled %j has the type %s', (fileName, contentType, expectedType) => {
    expect(getContentType({ fileName, contentType })).toBe(expectedType);
});
