import { Text as NativeText } from 'react-native';

import { findMatchRanges } from '~/global/highlights';
import { fontFamilies, makeStyles } from '~/global/theme';

import Text from './Text';

/** Shows `text` with the words that match `searchText` marked. */
export default function HighlightedText({ text, searchText = '', ...textProps }) {
    const styles = useStyles();
    const ranges = findMatchRanges(text, searchText);

    return (
        <Text {...textProps}>
            {ranges.flatMap(({ start, end }, index) => [
                text.slice(ranges[index - 1]?.end ?? 0, start),
                <NativeText key={start} style={styles.match}>
                    {text.slice(start, end)}
                </NativeText>,
            ])}
            {text.slice(ranges.at(-1)?.end ?? 0)}
        </Text>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    match: { color: colors.primary, backgroundColor: colors.primaryContainer, fontFamily: fontFamilies.semibold },
}));
