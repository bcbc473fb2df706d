import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import Button from '~/components/Button';
import Icon from '~/components/Icon';
import IconButton from '~/components/IconButton';
import ListRow from '~/components/ListRow';
import ListSection from '~/components/ListSection';
import Screen from '~/components/Screen';
import Text from '~/components/Text';
import { sizes, spacing } from '~/global/theme';

import { CHECKS, runCheck } from './checks';

function ResultIcon({ result }) {
    if (!result) {
        return <Icon name="circle-outline" label="Not run" />;
    }
    return result.errorMessage ? (
        <Icon name="close-circle" color="error" label="Failed" />
    ) : (
        <Icon name="check-circle" color="primary" label="Passed" />
    );
}

export default function SelfTestScreen({ services, onClose }) {
    const [results, setResults] = useState(null);
    const isRunning = results !== null && results.length < CHECKS.length;
    const passedCount = results?.filter(result => !result.errorMessage).length;

    async function runAllChecks() {
        setResults([]);
        for (const check of CHECKS) {
            const result = await runCheck(check, services);
            setResults(previousResults => [...previousResults, result]);
        }
    }

    return (
        <Screen>
            <View style={styles.header}>
                <IconButton icon="close" label="Close" onPress={onClose} />
                <Text variant="heading" role="heading">
                    Device self-test
                </Text>
            </View>
            <ScrollView contentContainerStyle={styles.content}>
                <ListSection
                    title={results ? `${passedCount} of ${CHECKS.length} passed` : 'Native modules'}
                    footer="Account data is not touched."
                >
                    {CHECKS.map(({ name }, index) => {
                        const result = results?.[index];
                        return (
                            <ListRow
                                key={name}
                                leading={<ResultIcon result={result} />}
                                title={name}
                                subtitle={result?.errorMessage}
                                subtitleLineCount={10}
                                value={result && `${Math.round(result.durationMs)} ms`}
                            />
                        );
                    })}
                </ListSection>
            </ScrollView>
            <Button label="Run checks" isBusy={isRunning} onPress={runAllChecks} style={styles.button} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        minHeight: sizes.header,
        paddingHorizontal: spacing.xs,
    },
    content: { paddingHorizontal: spacing.lg },
    button: { margin: spacing.lg },
});
