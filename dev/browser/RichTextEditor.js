import { useEffect, useRef } from 'react';

import PlatformRichTextEditor from '~/platform/RichTextEditor';

/** The editor library has a web build with the same interface, but that build drops the accessibility props. */
export default function RichTextEditor({ accessibilityLabel, ...editorProps }) {
    const containerRef = useRef(null);

    useEffect(() => {
        const editable = containerRef.current.querySelector('[contenteditable]');
        editable.setAttribute('role', 'textbox');
        editable.setAttribute('aria-label', accessibilityLabel);
    });

    return (
        <div ref={containerRef}>
            <PlatformRichTextEditor {...editorProps} />
        </div>
    );
}
