import { Component, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '~/hooks/useServices';

import ErrorState from './ErrorState';
import Screen from './Screen';

/** Replaces `children` with a recovery screen after a render error. Its button mounts them again. */
export default class ErrorBoundary extends Component {
    state = { hasError: false };

    static getDerivedStateFromError() {
        return { hasError: true };
    }

    render() {
        return this.state.hasError ? (
            <RecoveryScreen onRestart={() => this.setState({ hasError: false })} />
        ) : (
            this.props.children
        );
    }
}

function RecoveryScreen({ onRestart }) {
    const { t } = useTranslation();
    const { splashScreen } = useServices();

    // After an error in the first render, the navigator has not hidden the splash screen, which would cover this one.
    useEffect(() => {
        splashScreen.hide();
    }, [splashScreen]);

    return (
        <Screen>
            <ErrorState
                title={t('crash.title')}
                message={t('crash.message')}
                actionLabel={t('crash.restart')}
                onRetry={onRestart}
            />
        </Screen>
    );
}
