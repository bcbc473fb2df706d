export const PLACEHOLDER_CLASS = 'letterlock-image-placeholder';
export const INLINE_IMAGE_CLASS = 'letterlock-inline-image';

// "image-off-outline" and "image-outline" of Material Design Icons. The document cannot load the icon font.
const BLOCKED_ICON_PATH =
    'M22 20.7L3.3 2L2 3.3L3 4.3V19C3 20.1 3.9 21 5 21H19.7L20.7 22L22 20.7M5 19V6.3L12.6 13.9L11.1 15.8L9 13.1L6 17H15.7L17.7 19H5M8.8 5L6.8 3H19C20.1 3 21 3.9 21 5V17.2L19 15.2V5H8.8Z';
const IMAGE_ICON_PATH =
    'M19 19H5V5H19M19 3H5A2 2 0 0 0 3 5V19A2 2 0 0 0 5 21H19A2 2 0 0 0 21 19V5A2 2 0 0 0 19 3M13.96 12.29L11.21 15.83L9.25 13.47L6.5 17H17.5L13.96 12.29Z';

function buildIconUrl(pathData) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><path d="${pathData}"/></svg>`;
    return `url("data:image/svg+xml,${encodeURIComponent(svg)}")`;
}

/** Defaults that the mail's own styles may override. */
export function buildBaseStyleSheet({ themeColors, lightColors, fontScale }, hasOwnColors) {
    const colors = hasOwnColors ? lightColors : themeColors;
    return `
        body {
            padding: ${hasOwnColors ? 12 : 0}px;
            background: ${colors.background};
            color: ${colors.onSurface};
            font: ${16 * fontScale}px/1.45 -apple-system, Roboto, Helvetica, Arial, sans-serif;
            overflow-wrap: break-word;
        }
        a { color: ${colors.primary}; overflow-wrap: anywhere; }
        p, ul, ol { margin: 0 0 12px; }
        ul, ol { padding-inline-start: 24px; }
        :where(body > :last-child) { margin-bottom: 0; }
        blockquote { margin: 8px 0 12px; padding-inline-start: 12px; border-inline-start: 3px solid ${colors.outlineVariant}; }
        hr { border: 0; border-top: 1px solid ${colors.outlineVariant}; }
        pre { white-space: pre-wrap; }
        :where(img:not(table img)) { max-width: 100%; height: auto; }
        .${PLACEHOLDER_CLASS} {
            display: inline-block;
            box-sizing: border-box;
            padding: 8px 12px;
            overflow: hidden;
            border-radius: 14px;
            outline: 1px dashed ${colors.outline}80;
            outline-offset: -1px;
            color: ${colors.onSurfaceVariant};
            font-size: 14px;
            text-align: center;
            align-content: center;
            vertical-align: middle;
        }
        .${PLACEHOLDER_CLASS}::before {
            content: '';
            display: inline-block;
            width: 20px;
            height: 20px;
            margin-inline-end: 6px;
            vertical-align: middle;
            background: currentColor;
            -webkit-mask: ${buildIconUrl(BLOCKED_ICON_PATH)} center / contain no-repeat;
        }
        .${INLINE_IMAGE_CLASS}::before { -webkit-mask-image: ${buildIconUrl(IMAGE_ICON_PATH)}; }`;
}

/** Rules that the mail must not override, because the view measures and scales the body. */
export const LAYOUT_STYLE_SHEET = `
    html, body { height: auto !important; min-height: 0 !important; margin: 0 !important; }
    html { padding: 0 !important; overflow: hidden !important; -webkit-text-size-adjust: 100%; }
    body { display: flow-root !important; box-sizing: border-box !important; transform-origin: 0 0; }
    body { position: absolute !important; top: 0; left: 0; width: 100%; }
    [data-fluid] { box-sizing: border-box; width: 100% !important; min-width: 0 !important; }
    img[data-fluid] { height: auto !important; }`;
