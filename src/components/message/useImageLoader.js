import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { useAsyncAction } from '~/hooks/useAsyncAction';

/** Collects the data URIs that the thunk `loadImages` returns. They are component state, so unmounting frees them. */
export function useImageLoader(loadImages) {
    const dispatch = useDispatch();
    const [images, setImages] = useState(() => new Map());

    const { run, isBusy, error } = useAsyncAction(async sources => {
        const result = await dispatch(loadImages(sources));
        setImages(loadedImages => new Map([...loadedImages, ...result.images]));
        if (result.error) {
            throw result.error;
        }
    });

    return { images, load: run, isLoading: isBusy, error };
}
