import { act, renderHook } from '@testing-library/react-native';

import { useRowRange } from '../useRowRange';

async function renderScrolledRange(rowIndex, { keepsLoadedRows = false } = {}) {
    const hook = await renderHook(useRowRange, { initialProps: 'inbox' });
    await act(() => hook.result.current.loadRowsAround(rowIndex, { keepsLoadedRows }));
    return hook;
}

test('a list that is scrolled far holds two pages', async () => {
    const { result } = await renderScrolledRange(5010);

    expect(result.current).toMatchObject({ offset: 4950, limit: 100 });
});

test('keepsLoadedRows extends the range', async () => {
    const { result } = await renderScrolledRange(160, { keepsLoadedRows: true });

    expect(result.current).toMatchObject({ offset: 0, limit: 200 });
});

test('another listKey starts at the first page', async () => {
    const { result, rerender } = await renderScrolledRange(5010);

    await rerender('archive');

    expect(result.current).toMatchObject({ offset: 0, limit: 50, isInitialRange: true });
});
