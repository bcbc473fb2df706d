import { createElement, useImperativeHandle } from 'react';

/** Renders a host element with test ID `media-player`, on which tests read the props and fire `load`, `progress` and `end`. */
export default function MediaPlayer({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ seek: positionMs => props.onProgress?.({ positionMs }) }));
    return createElement('MediaPlayer', { ...props, testID: 'media-player' });
}
