import { useDispatch, useSelector } from 'react-redux';

import { getErrorText } from '~/global/i18n/errorText';
import { setPreference } from '~/store/actions/session';
import { selectPreferences } from '~/store/reducers/session';

import { useSnackbar } from './useSnackbar';

/** Returns the synced preference `name` and its setter, which reports a failed write in a snackbar. */
export function usePreference(name) {
    const dispatch = useDispatch();
    const showSnackbar = useSnackbar();
    const value = useSelector(state => selectPreferences(state)[name]);
    const setValue = nextValue =>
        dispatch(setPreference(name, nextValue)).catch(error => showSnackbar({ message: getErrorText(error) }));

    return [value, setValue];
}
