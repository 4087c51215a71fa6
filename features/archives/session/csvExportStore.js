import { createCsvFormatter, getCsvFileName, selectCsvFormat } from './csv';
import { createStoreHook } from '../../../hooks/useStores';
import { isCancellation, yieldToEventLoop } from '../../../utils/abort';
import { getErrorInfo } from '../../../utils/errors';
import { createSelectorStore } from '../../../utils/store';

const CHUNK_ROW_COUNT = 2000;

export const useCsvExportStore = createStoreHook('csvExport');

export function createCsvExportStore({ files, i18n, preferences }) {
    let abortController = null;

    return createSelectorStore((set, get) => {
        async function createChunks(session, columns, signal) {
            const { potentialUnit } = preferences.getState();
            const csvFormat = selectCsvFormat(preferences.getState());
            const formatter = createCsvFormatter({ session, columns, csvFormat, potentialUnit, t: i18n.t });
            const chunks = [formatter.header];
            for (let startRow = 0; startRow < columns.length; startRow += CHUNK_ROW_COUNT) {
                const endRow = Math.min(startRow + CHUNK_ROW_COUNT, columns.length);
                chunks.push(formatter.formatRows(startRow, endRow));
                set({ progressFraction: endRow / columns.length });
                await yieldToEventLoop(signal);
            }
            return chunks;
        }

        return {
            /** @type {'idle' | 'formatting' | 'sharing'} */
            status: 'idle',
            progressFraction: 0,
            error: null,

            /** Shares `columns` of `session` as a CSV file. Resolves with true once the share sheet has closed. */
            async exportCsv(session, columns) {
                if (get().status !== 'idle') {
                    return false;
                }
                abortController = new AbortController();
                set({ status: 'formatting', progressFraction: 0, error: null });
                try {
                    const chunks = await createChunks(session, columns, abortController.signal);
                    set({ status: 'sharing' });
                    const fileName = getCsvFileName(session, columns);
                    await files.shareTextFile({ fileName, mimeType: 'text/csv', chunks });
                    return true;
                } catch (error) {
                    set({ error: isCancellation(error) ? null : getErrorInfo(error) });
                    return false;
                } finally {
                    set({ status: 'idle' });
                }
            },

            /** Stops an export that is still `formatting`, and clears the error of a failed one. */
            cancelExport() {
                abortController?.abort();
                set({ error: null });
            },
        };
    });
}
