import { useEffect, useState } from 'react';

import { isCancellation, rejectOnAbort, waitMs } from '../../../utils/abort';
import { getErrorInfo } from '../../../utils/errors';
import { useArchivesStore } from '../archivesStore';

// A download extends its session twice a second.
const RELOAD_INTERVAL_MS = 2000;

/** Loads the `columns` of `session`, null at first, and loads them again when the session has grown. */
export function useSessionRecords({ id, recordCount }) {
    const loadRecords = useArchivesStore((state) => state.loadRecords);
    const [{ columns, error }, setResult] = useState({ columns: null, error: null });
    const needsLoad = !error && (!columns || columns.length < recordCount);

    useEffect(() => {
        if (!needsLoad) {
            return undefined;
        }
        const abortController = new AbortController();
        async function loadColumns() {
            if (columns) {
                await waitMs(RELOAD_INTERVAL_MS, abortController.signal);
            }
            setResult({ columns: await rejectOnAbort(loadRecords(id), abortController.signal), error: null });
        }
        loadColumns().catch((loadError) => {
            if (!isCancellation(loadError)) {
                setResult({ columns: null, error: getErrorInfo(loadError) });
            }
        });
        return () => abortController.abort();
    }, [needsLoad, columns, id, loadRecords]);

    return { columns, error, retryLoad: () => setResult({ columns: null, error: null }) };
}
