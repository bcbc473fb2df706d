import fc from 'fast-check';

import { inspectLink } from '../links';

test('tracking parameters are removed and counted', () => {
    const link = inspectLink('https://shop.example/item?utm_source=mail&id=7&FBCLID=x#reviews');

    expect(link).toMatchObject({ url: 'https://shop.example/item?id=7#reviews', removedParameterCount: 2 });
});

test('removing every parameter removes the question mark', () => {
    expect(inspectLink('https://shop.example/?mc_eid=1').url).toBe('https://shop.example/');
});

test('other parameters keep their encoding', () => {
    expect(inspectLink('https://shop.example/?token=a%20b~c&flag&gclid=1').url).toBe(
        'https://shop.example/?token=a%20b~c&flag',
    );
});

test('a user name does not disguise the host', () => {
    expect(inspectLink('https://bank.example@evil.example/')).toMatchObject({
        host: 'evil.example',
        url: 'https://evil.example/',
    });
});

test('a host with non-Latin letters is flagged', () => {
    expect(inspectLink('https://b\u0430nk.example/').hasLookalikeRisk).toBe(true);
});

test('a known redirector is skipped', () => {
    const link = inspectLink(
        'https://eur01.safelinks.protection.outlook.com/?url=https%3A%2F%2Fshop.example%2F%3Futm_id%3D1&data=x',
    );

    expect(link.url).toBe('https://shop.example/');
});

test('a mailto link is passed on unchanged', () => {
    expect(inspectLink('mailto:a@example.com?subject=Hi')).toEqual({
        kind: 'mailto',
        url: 'mailto:a@example.com?subject=Hi',
    });
});

test.each(['javascript:alert(1)', 'tel:123', 'intent://scan', 'file:///etc/hosts', 'letterlock://join/x', 'https://', ''])(
    '"%s" does nothing',
    href => {
        expect(inspectLink(href)).toBeNull();
    },
);

test('cleaning a cleaned URL changes nothing', () => {
    fc.assert(
        fc.property(fc.webUrl({ withQueryParameters: true, withFragments: true }), href => {
            const { url } = inspectLink(href);
            expect(inspectLink(url).url).toBe(url);
        }),
        { seed: 1 },
    );
});
