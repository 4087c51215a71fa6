import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { allocateSharedFile } from './fileCache';
import { runNativeOperation } from './runNativeOperation';

const A4_SIZE_PT = { width: 595, height: 842 };
const MARGIN_PT = 40;

function createPrintOptions(html) {
    if (Platform.OS === 'ios') {
        return {
            ...A4_SIZE_PT,
            html,
            margins: { top: MARGIN_PT, right: MARGIN_PT, bottom: MARGIN_PT, left: MARGIN_PT },
        };
    }
    // Android takes margins only from CSS, and without `textZoom` it applies the phone's font scale.
    return { ...A4_SIZE_PT, html: `${html}<style>@page { margin: ${MARGIN_PT}pt; }</style>`, textZoom: 100 };
}

export const printer = {
    /**
     * Prints `html` to an A4 PDF with 14 mm margins and opens the share sheet. Fails with `print_failed`.
     *
     * The printer adds the margins, so `html` must set no `@page` margin, and `body { margin: 0 }`. It must start with
     * `<!DOCTYPE html>`, hold its styles and images inline, and set `print-color-adjust: exact` to keep backgrounds.
     *
     * @param {{ html: string, fileName: string }} options `fileName` includes the `.pdf` extension.
     */
    sharePdf: ({ html, fileName }) =>
        runNativeOperation('print_failed', 'printing or sharing a PDF failed', async () => {
            const file = allocateSharedFile(fileName);
            const { uri } = await printToFileAsync(createPrintOptions(html));
            await new File(uri).move(file);
            await shareAsync(file.uri, { mimeType: 'application/pdf' });
        }),
};
