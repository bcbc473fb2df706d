/**
 * The only script that runs beside a mail; the host injects it, so the document's policy does not apply to it. It scales wide
 * content to the view and calls `postEvent` with `{height}` or `{href}`. It is a string because Hermes keeps no function source.
 */
export const HTML_VIEW_SCRIPT = `
    const { body, documentElement } = document;

    function fitContent() {
        const viewWidth = documentElement.clientWidth;
        if (viewWidth === 0) {
            return;
        }
        body.style.setProperty('width', viewWidth + 'px', 'important');
        const contentWidth = Math.max(body.scrollWidth, viewWidth);
        const scale = viewWidth / contentWidth;
        body.style.setProperty('width', contentWidth + 'px', 'important');
        body.style.setProperty('transform', scale < 1 ? 'scale(' + scale + ')' : 'none', 'important');
        postEvent({ height: Math.ceil(body.scrollHeight * scale) });
    }

    const observer = new ResizeObserver(() => requestAnimationFrame(fitContent));
    observer.observe(documentElement);
    observer.observe(body);
    fitContent();

    document.addEventListener('click', event => {
        event.preventDefault();
        const link = event.target.closest('a[data-href]');
        if (link) {
            postEvent({ href: link.dataset.href });
        }
    });
`;
