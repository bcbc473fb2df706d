const TRACKING_PARAMETER =
    /^(utm_.*|mtm_.*|pk_(campaign|kwd|source|medium|content)|mc_[ce]id|_hs(enc|mi)|__hs(fp|sc|tc)|hsctatracking|mkt_tok|(fb|g|d|y|tt|tw)clid|msclkid|[gw]braid|igshid|li_fat_id|vero_(id|conv)|oly_(anon|enc)_id|ck_subscriber_id|ml_subscriber(_hash)?|_kx|_ga|_gl|elqtrack(id)?|s_cid)$/i;

// Redirectors that carry their destination in the query, so the visit to them can be skipped.
const REDIRECTORS = [
    { location: /^(www\.)?google\.com\/url$/, parameters: ['q', 'url'] },
    { location: /^lm?\.facebook\.com\/l\.php$/, parameters: ['u'] },
    { location: /^[\w-]+\.safelinks\.protection\.outlook\.com\/$/, parameters: ['url'] },
];
const MAX_REDIRECT_COUNT = 5;

function parseWebUrl(text) {
    return /^https?:\/\//i.test(text) && URL.canParse(text) ? new URL(text) : null;
}

function skipRedirectors(url, remainingCount = MAX_REDIRECT_COUNT) {
    const redirector = REDIRECTORS.find(({ location }) => location.test(url.hostname + url.pathname));
    const destination = redirector?.parameters.map(name => parseWebUrl(url.searchParams.get(name))).find(Boolean);
    return destination && remainingCount > 0 ? skipRedirectors(destination, remainingCount - 1) : url;
}

/**
 * Decides what a tapped link does.
 *
 * @returns `{kind: 'web', url, host, isEncrypted, hasLookalikeRisk, removedParameterCount}`, `{kind: 'mailto', url}`,
 * or null for any other scheme.
 */
export function inspectLink(href) {
    if (/^mailto:/i.test(href)) {
        return { kind: 'mailto', url: href };
    }
    const linkUrl = parseWebUrl(href);
    if (!linkUrl) {
        return null;
    }
    const url = skipRedirectors(linkUrl);
    // Not `searchParams.delete`: it re-encodes the remaining parameters, which breaks signed URLs.
    const parameters = url.search.slice(1).split('&');
    const keptParameters = parameters.filter(parameter => !TRACKING_PARAMETER.test(parameter.split('=')[0]));
    url.search = keptParameters.join('&');
    // In "https://bank.example@evil.example" the user name only disguises the host.
    url.username = '';
    url.password = '';
    return {
        kind: 'web',
        url: url.href,
        host: url.host,
        isEncrypted: url.protocol === 'https:',
        hasLookalikeRisk: /(^|\.)xn--|[^ -~]/.test(url.hostname),
        removedParameterCount: parameters.length - keptParameters.length,
    };
}
