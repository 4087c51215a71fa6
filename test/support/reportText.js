/** Returns the text of a report's HTML fragment, with one space between cells. Entities stay encoded. */
function extractText(fragment) {
    return fragment
        .replace(/<[^>]*>/g, ' ')
        .replace(/\s+/g, ' ')
        .trim();
}

/** Returns the last shared report, with the text of its `overview` and of each of its `sites`. */
export function readSharedReport(printer) {
    const { html, fileName } = printer.sharedDocuments.at(-1);
    const [overview, ...sites] = html.slice(html.indexOf('<body')).split('<section class="site">').map(extractText);
    return { html, fileName, overview, sites };
}
