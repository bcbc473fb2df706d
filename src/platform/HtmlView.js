import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

import { HTML_VIEW_SCRIPT } from './htmlViewScript';

const INJECTED_SCRIPT = `
    (postEvent => { ${HTML_VIEW_SCRIPT} })(event => window.ReactNativeWebView.postMessage(JSON.stringify(event)));
    true;
`;

// The library hands a URL outside this list to `Linking.openURL` without calling `onShouldStartLoadWithRequest`.
const ALL_ORIGINS = ['*'];

function isInitialLoad(request) {
    return request.url === 'about:blank';
}

/** Shows a document from `renderMailDocument`. It never navigates; a tapped link goes to `onLinkPress(href)`. */
export function HtmlView({ html, style, accessibilityLabel, onHeightChange, onLinkPress }) {
    const source = useMemo(() => ({ html }), [html]);
    // The system ends a web view's process under memory pressure, which leaves the view blank until it is recreated.
    const [restartCount, setRestartCount] = useState(0);

    function restartView() {
        setRestartCount(count => count + 1);
    }

    function handleMessage({ nativeEvent }) {
        const { height, href } = JSON.parse(nativeEvent.data);
        if (href) {
            onLinkPress(href);
        } else {
            onHeightChange(height);
        }
    }

    return (
        <View style={style}>
            <WebView
                key={restartCount}
                accessibilityLabel={accessibilityLabel}
                source={source}
                style={styles.webView}
                originWhitelist={ALL_ORIGINS}
                onShouldStartLoadWithRequest={isInitialLoad}
                injectedJavaScript={INJECTED_SCRIPT}
                onMessage={handleMessage}
                onContentProcessDidTerminate={restartView}
                onRenderProcessGone={restartView}
                incognito
                allowsLinkPreview={false}
                dataDetectorTypes={['none']}
                domStorageEnabled={false}
                setSupportMultipleWindows={false}
                textZoom={100}
                bounces={false}
                overScrollMode="never"
                showsHorizontalScrollIndicator={false}
                showsVerticalScrollIndicator={false}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    webView: { backgroundColor: 'transparent' },
});
