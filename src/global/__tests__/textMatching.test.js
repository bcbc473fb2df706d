import { foldForMatching } from '../textMatching';

test.each([
    ['wifi', 'Wi-Fi'],
    ['wi-fi', 'WiFi'],
    ['o’brien', "O'Brien"],
    ['obrien', 'O’Brien'],
    ['cafe', 'Café'],
])('%s folds to the same text as %s', (searchText, text) => {
    expect(foldForMatching(searchText)).toBe(foldForMatching(text));
});

test('the punctuation of an address is kept', () => {
    expect(foldForMatching('Robin.Vale+news@example.org')).toBe('robin.vale+news@example.org');
});
