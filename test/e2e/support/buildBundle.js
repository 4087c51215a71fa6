/** Has Metro build the preview's bundle before the first test's timeout starts. */
export default async function buildBundle({ projects }) {
    const { baseURL } = projects[0].use;
    const html = await (await fetch(baseURL)).text();
    const [, bundlePath] = /<script src="([^"]+\.bundle[^"]*)"/.exec(html);
    const response = await fetch(new URL(bundlePath, baseURL));
    const body = await response.text();
    if (!response.ok) {
        throw new Error(`bundle request failed with status ${response.status}: ${body}`);
    }
}
