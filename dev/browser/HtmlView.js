import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import { HTML_VIEW_SCRIPT } from '~/platform/htmlViewScript';

const FRAME_STYLE = { width: '100%', height: '100%', border: 0 };

// The sandbox runs no script, so the phone's injected script runs in this window, on the frame's document.
// It gets the frame's ResizeObserver: this window's would report a loop error on every paint once the frame has reloaded.
const runViewScript = new Function('document', 'ResizeObserver', 'postEvent', HTML_VIEW_SCRIPT);

export function HtmlView({ html, style, accessibilityLabel, onHeightChange, onLinkPress }) {
    const handlersRef = useRef(null);
    useEffect(() => {
        handlersRef.current = { onHeightChange, onLinkPress };
    });

    function handleEvent({ height, href }) {
        if (href) {
            handlersRef.current.onLinkPress(href);
        } else {
            handlersRef.current.onHeightChange(height);
        }
    }

    return (
        <View style={style}>
            <iframe
                title={accessibilityLabel}
                sandbox="allow-same-origin"
                srcDoc={html}
                style={FRAME_STYLE}
                onLoad={({ target }) =>
                    runViewScript(target.contentDocument, target.contentWindow.ResizeObserver, handleEvent)
                }
            />
        </View>
    );
}
