// `aria-modal` has no effect on Android, so TalkBack needs each view behind the top modal hidden explicitly.

import { createContext, useContext, useEffect, useId, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const ModalStackContext = createContext(null);

function getLayerProps(isCovered) {
    return { collapsable: false, importantForAccessibility: isCovered ? 'no-hide-descendants' : 'auto' };
}

/** Tracks the open sheets, dialogs and overlays in the order in which they opened. */
export default function ModalStack({ children }) {
    const [modalIds, setModalIds] = useState([]);
    const stack = useMemo(() => ({ modalIds, setModalIds }), [modalIds]);

    return <ModalStackContext value={stack}>{children}</ModalStackContext>;
}

/** Draws portals above `children`, and hides `children` from TalkBack while a modal is open. */
export function ModalHost({ children }) {
    const { modalIds } = useContext(ModalStackContext);

    return (
        <Portal.Host>
            <View {...getLayerProps(modalIds.length > 0)} style={styles.content}>
                {children}
            </View>
        </Portal.Host>
    );
}

/** Returns whether a modal is open that was not open when `snapshotKey` last changed. */
export function useHasLaterModal(snapshotKey) {
    const { modalIds } = useContext(ModalStackContext);
    const [snapshot, setSnapshot] = useState({ key: snapshotKey, modalIds });

    if (snapshot.key !== snapshotKey) {
        setSnapshot({ key: snapshotKey, modalIds });
    }
    return modalIds.some(modalId => !snapshot.modalIds.includes(modalId));
}

/** Keeps a modal on the stack while `isOpen`. Returns view props that hide it from TalkBack under a later modal. */
export function useModalLayer(isOpen) {
    const modalId = useId();
    const { modalIds, setModalIds } = useContext(ModalStackContext);

    useEffect(() => {
        if (!isOpen) {
            return undefined;
        }
        setModalIds(ids => [...ids, modalId]);
        return () => setModalIds(ids => ids.filter(id => id !== modalId));
    }, [isOpen, modalId, setModalIds]);

    return getLayerProps(modalIds.slice(0, -1).includes(modalId));
}

const styles = StyleSheet.create({
    content: { flex: 1 },
});
