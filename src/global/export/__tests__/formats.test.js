import { formatCsvRow } from '../aliases';
import { formatVcard } from '../contacts';
import { splitIntoArchives } from '../vault';

test.each(['=1+1', '+44 shops', '-2', '@SUM(A1)', '\t=1'])('the CSV cell %j is not a formula', value => {
    expect(formatCsvRow([value])).toBe(`"'${value}"\r\n`);
});

test('a vCard name cannot add a property', () => {
    const vcard = formatVcard({ name: 'Okafor, Mara;\nTEL:1', address: 'mara@example.com' });

    expect(vcard.split('\r\n')).toEqual([
        'BEGIN:VCARD',
        'VERSION:3.0',
        'FN:Okafor\\, Mara\\;\\nTEL:1',
        'N:;Okafor\\, Mara\\;\\nTEL:1;;;',
        'EMAIL;TYPE=INTERNET:mara@example.com',
        'END:VCARD',
        '',
    ]);
});

test('a long vCard line is folded within 75 octets, between characters', () => {
    const name = `${'a'.repeat(100)}${'🏔'.repeat(40)}`;

    const vcard = Buffer.from(formatVcard({ name, address: 'mara@example.com' })).toString();

    expect(vcard.split('\r\n').filter(line => Buffer.byteLength(line) > 75)).toEqual([]);
    expect(vcard.replaceAll('\r\n ', '')).toContain(`FN:${name}\r\n`);
});

test('a vault above 2 GB is split into several archives', () => {
    const entries = Array.from({ length: 25 }, () => ({ sizeBytes: 100 * 2 ** 20 }));

    expect(splitIntoArchives(entries).map(archive => archive.length)).toEqual([20, 5]);
});
