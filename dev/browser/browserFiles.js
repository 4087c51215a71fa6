import { runNativeOperation } from '../../services/platform/runNativeOperation';

function downloadFile({ fileName, mimeType, chunks }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
}

function openFileDialog() {
    const input = document.createElement('input');
    input.type = 'file';
    input.hidden = true;
    document.body.append(input);
    return new Promise((resolve) => {
        input.addEventListener('change', () => resolve(input.files[0]));
        input.addEventListener('cancel', () => resolve(null));
        input.click();
    }).finally(() => input.remove());
}

/** Stand-in for services/platform/files.js: a file input and a download. */
export const browserFiles = {
    async pickFile() {
        const file = await openFileDialog();
        if (!file) {
            return null;
        }
        return { name: file.name, size: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) };
    },
    shareTextFile: (file) => runNativeOperation('share_failed', 'file download failed', () => downloadFile(file)),
    // Downloads belong to the browser, so there is no cache to clear.
    deleteSharedFiles: () => Promise.resolve(),
};

/** Stand-in for services/platform/printer.js: downloads the HTML that a phone prints. */
export const browserPrinter = {
    sharePdf: ({ html, fileName }) =>
        runNativeOperation('print_failed', 'report download failed', () =>
            downloadFile({ fileName: fileName.replace(/\.pdf$/, '.html'), mimeType: 'text/html', chunks: [html] }),
        ),
};
