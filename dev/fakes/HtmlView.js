import { useEffect } from 'react';
import { Pressable, Text, View } from 'react-native';
import { DomUtils, parseDocument } from 'htmlparser2';

import { convertHtmlToText } from '~/global/html/plainText';

const DOCUMENT_HEIGHT = 100;

/** Renders the document's text and links. Tests read the document itself from the `html` prop of `html-view`. */
export function HtmlView({ html, accessibilityLabel, onHeightChange, onLinkPress }) {
    useEffect(() => {
        onHeightChange(DOCUMENT_HEIGHT);
    }, [onHeightChange]);

    const links = DomUtils.findAll(element => 'data-href' in element.attribs, parseDocument(html).children);
    return (
        <View testID="html-view" accessibilityLabel={accessibilityLabel} html={html}>
            <Text>{convertHtmlToText(html)}</Text>
            {links.map((link, index) => (
                <Pressable
                    key={index}
                    role="link"
                    aria-label={DomUtils.textContent(link)}
                    onPress={() => onLinkPress(link.attribs['data-href'])}
                />
            ))}
        </View>
    );
}
