/** In-memory services/platform/printer.js. `sharedDocuments` lists `{ html, fileName }` for each share. */
export function createFakePrinter() {
    const sharedDocuments = [];
    return {
        sharedDocuments,
        async sharePdf({ html, fileName }) {
            sharedDocuments.push({ html, fileName });
        },
    };
}
