import { useState } from 'react';

import TextField from './TextField';

/**
 * A `TextField` whose `value` is held outside its sheet. Props cross the sheet's portal one render late, and a native input
 * reverts each keystroke until they arrive, which moves the cursor and cancels the keyboard's composition.
 */
export default function SheetTextField({ value, onChangeText, ...fieldProps }) {
    const [text, setText] = useState(value);
    const [previousValue, setPreviousValue] = useState(value);

    if (value !== previousValue) {
        setPreviousValue(value);
        setText(value);
    }

    function handleChangeText(nextText) {
        setText(nextText);
        onChangeText(nextText);
    }

    return <TextField {...fieldProps} value={text} onChangeText={handleChangeText} />;
}
