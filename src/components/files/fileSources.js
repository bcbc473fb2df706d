const ICONS_BY_SOURCE = { photos: 'image-multiple-outline', camera: 'camera-outline', documents: 'folder-outline' };

/** Returns one ActionSheet action for each source of `pickFiles`. */
export function createFileSourceActions(t, onSelectSource) {
    return Object.entries(ICONS_BY_SOURCE).map(([source, icon]) => ({
        icon,
        label: t(`sources.${source}`, { ns: 'files' }),
        onPress: () => onSelectSource(source),
    }));
}
