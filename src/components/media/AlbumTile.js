import { useTranslation } from 'react-i18next';

import Icon from '~/components/Icon';
import Touchable from '~/components/Touchable';
import { makeStyles } from '~/global/theme';

import DecryptedImage from './DecryptedImage';

/** Shows the thumbnail of `photo`, and over it the photo itself if `isLarge`. It downloads neither. */
export default function AlbumTile({ photo, status, isLarge, iconColor, ...touchableProps }) {
    const { t } = useTranslation('media');
    const styles = useStyles();
    const isExpired = status.isExpired && !status.isLocal(photo);
    const thumbnail = status.isLocal(photo.thumbnail) ? photo.thumbnail : null;
    const showsPhoto = (isLarge || !photo.thumbnail) && status.isLocal(photo);

    return (
        <Touchable style={styles.tile} {...touchableProps}>
            {isExpired ? (
                <Icon name="clock-remove-outline" color={iconColor} label={t('expired')} />
            ) : (
                <DecryptedImage thumbnail={thumbnail} photo={showsPhoto ? photo : null} contentFit="cover" />
            )}
        </Touchable>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    tile: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.bubbleInset },
}));
