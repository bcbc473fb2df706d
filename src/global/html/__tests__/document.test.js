import fc from 'fast-check';
import { DomUtils, parseDocument } from 'htmlparser2';

import { listRemoteContent } from '../../../../tests/fixtures/remoteContent';
import { renderMailDocument } from '../document';
import { MAX_NESTING_DEPTH, sanitizeQuotedHtml } from '../sanitizer';

const ORIGIN = 'https://sender.example';
const PHOTO_URL = `${ORIGIN}/photo.png`;
const DATA_URI = 'data:image/png;base64,AAAA';
const appearance = { themeColors: { background: 'black' }, lightColors: { background: 'white' }, fontScale: 1 };

function renderHtml(html, options) {
    return renderMailDocument(html, { appearance, ...options });
}

function listElements(html) {
    return DomUtils.findAll(() => true, parseDocument(html).children);
}

describe('remote content', () => {
    test.each(Object.entries(listRemoteContent(ORIGIN)))('%s is removed', (_, html) => {
        expect(renderHtml(html).documentHtml).not.toContain('sender.example');
    });

    test('no mix of broken markup leaves a loadable URL or a handler', () => {
        const fragments = [
            ...Object.values(listRemoteContent(ORIGIN)),
            '<style>',
            '</style>',
            '<svg>',
            '<!--',
            '"',
            '<',
            '\\',
            '/*',
        ];
        const fragmentArbitrary = fc
            .tuple(fc.constantFrom(...fragments), fc.nat(150))
            .map(([html, length]) => html.slice(0, length));

        fc.assert(
            fc.property(fc.array(fragmentArbitrary, { maxLength: 8 }), parts => {
                const attributes = listElements(renderHtml(parts.join('')).documentHtml).flatMap(({ attribs }) =>
                    Object.keys(attribs),
                );
                expect(attributes.filter(name => /^(on|src|background|poster|data$|action)/.test(name))).toEqual([]);
            }),
            { seed: 1, numRuns: 300 },
        );
    });

    test('the policy precedes everything from the mail', () => {
        const [policy] = listElements(renderHtml('<style>p {}</style>').documentHtml).filter(
            element => element.name === 'style' || element.attribs['http-equiv'],
        );

        expect(policy.attribs.content).toMatch(/^default-src 'none'; script-src 'none'; img-src data:;/);
    });

    test('images from elements and CSS are listed once each', () => {
        const html = `<img src="${PHOTO_URL}"><img src="${PHOTO_URL}"><p style="background:url('${ORIGIN}/a?b=1&amp;c=2')">`;

        expect(renderHtml(html).remoteImageUrls).toEqual([PHOTO_URL, `${ORIGIN}/a?b=1&c=2`]);
    });

    test('a blocked image shows its alternative text at its declared size', () => {
        const { documentHtml } = renderHtml(`<img src="${PHOTO_URL}" alt="Route <map>" width="600" height="150">After`);

        expect(documentHtml).toMatch(/aspect-ratio:600\/150[^>]*>Route &lt;map&gt;<\/span>After/);
    });

    test('a loaded image is inlined', () => {
        const { documentHtml } = renderHtml(`<img src="${PHOTO_URL}">`, { remoteImages: new Map([[PHOTO_URL, DATA_URI]]) });

        expect(documentHtml).toContain(`<img src="${DATA_URI}" />`);
    });
});

describe('tracking pixels', () => {
    test.each([
        `<img src="${PHOTO_URL}" width="1" height="1">`,
        `<img src="${PHOTO_URL}" style="width: 1px !important; height: 1px">`,
        `<img src="${PHOTO_URL}" width="600" height="0">`,
        `<img src="${PHOTO_URL}" style="display:none">`,
        `<img src="${ORIGIN}/track/open.php?id=7">`,
    ])('%s is counted and not offered for loading', html => {
        expect(renderHtml(html)).toMatchObject({ trackerCount: 1, remoteImageUrls: [] });
    });

    test.each([`<img src="${PHOTO_URL}" width="600" height="1">`, `<img src="${ORIGIN}/open-day.png">`])(
        '%s is an ordinary image',
        html => {
            expect(renderHtml(html).trackerCount).toBe(0);
        },
    );

    test('quoting removes a tracking pixel and keeps other images', () => {
        const html = `<img src="${ORIGIN}/t" width="1" height="1"><img src="${PHOTO_URL}"><img src="cid:logo">`;

        const sources = listElements(sanitizeQuotedHtml(html)).map(element => element.attribs.src);

        expect(sources).toEqual([undefined, PHOTO_URL, 'cid:logo']);
    });
});

describe('cid images', () => {
    test('a percent-encoded Content-ID is decoded', () => {
        const inlineImages = new Map([['logo@example.com', DATA_URI]]);

        expect(renderHtml('<img src="cid:logo%40example.com">', { inlineImages }).documentHtml).toContain(DATA_URI);
    });

    test('a loaded attachment is inlined', () => {
        const { documentHtml } = renderHtml('<img src="cid:logo">', { inlineImages: new Map([['logo', DATA_URI]]) });

        expect(documentHtml).toContain(`<img src="${DATA_URI}" />`);
    });
});

describe('links', () => {
    test('a web link cannot navigate by itself', () => {
        expect(renderHtml(`<a href="${ORIGIN}/" target="_blank" ping="${ORIGIN}/ping">Go</a>`).documentHtml).toContain(
            `<a href="#" data-href="${ORIGIN}/">Go</a>`,
        );
    });

    test.each(['javascript:alert(1)', 'data:text/html,x', 'letterlock://join/x', 'tel:123', '/relative'])(
        '%s is not a link',
        href => {
            expect(renderHtml(`<a href="${href}" data-href="${href}">Go</a>`).documentHtml).toContain('<a>Go</a>');
        },
    );
});

describe('colours', () => {
    test('mail without colours takes the theme', () => {
        expect(renderHtml('<p style="border-color:red">Text</p>').documentHtml).toContain('background: black');
    });

    test.each([
        '<p style="color:#222">',
        '<font color="red">',
        '<body bgcolor="white">',
        '<style>p{background:red}</style>',
    ])('%s gets the light colours', html => {
        expect(renderHtml(html).documentHtml).toContain('background: white');
    });
});

test('nesting is flattened at the depth limit and keeps its text', () => {
    const { documentHtml } = renderHtml(`${'<div>'.repeat(500)}Deep`);

    expect(documentHtml).toContain(`"auto">${'<div>'.repeat(MAX_NESTING_DEPTH)}Deep`);
});
