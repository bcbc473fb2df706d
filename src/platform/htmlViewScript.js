/**
 * The only script that runs beside a mail; the host injects it, so the document's policy does not apply to it. It fits wide
 * content to the view and calls `postEvent` with `{height}` or `{href}`. It is a string because Hermes keeps no function source.
 */
export const HTML_VIEW_SCRIPT = `
    const { body, documentElement } = document;

    // Reflowing keeps the text at full size. If it is not enough, it is undone and the mail is scaled as designed.
    function reflowWideElements(viewWidth) {
        const undoReflow = () => body.querySelectorAll('[data-fluid]').forEach(element => element.removeAttribute('data-fluid'));
        undoReflow();
        const wideElements = [...body.querySelectorAll('table, div, img')].filter(element => element.offsetWidth > viewWidth);
        wideElements.forEach(element => element.setAttribute('data-fluid', ''));
        if (body.scrollWidth > viewWidth) {
            undoReflow();
        }
    }

    function fitContent() {
        const viewWidth = documentElement.clientWidth;
        if (viewWidth === 0) {
            return;
        }
        body.style.setProperty('width', viewWidth + 'px', 'important');
        reflowWideElements(viewWidth);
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
