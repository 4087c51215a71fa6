const { randomBytes } = require('node:crypto');

const { defineConfig } = require('@playwright/test');
const which = require('which');

// The dev script and the workers that run the admin command derive the same database name from this id.
process.env.TEMPORARY_DATABASE_ID ||= randomBytes(6).toString('hex');

// These differ from the ports of `npm run dev`, so that both can run at once.
const apiPort = process.env.TEST_API_PORT ?? '18000';
const previewPort = process.env.TEST_PREVIEW_PORT ?? '18081';
const baseURL = `http://localhost:${previewPort}`;

const chromiumPath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => which.sync(name, { nothrow: true })).find(Boolean);
if (!chromiumPath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
}

module.exports = defineConfig({
    testDir: 'test/e2e',
    timeout: 120_000,
    expect: { timeout: 20_000 },
    workers: 2,
    reporter: 'list',
    globalSetup: require.resolve('./test/e2e/support/buildBundle'),
    use: {
        baseURL,
        viewport: { width: 390, height: 844 },
        locale: 'en-GB',
        timezoneId: 'Europe/Istanbul',
        actionTimeout: 30_000,
        launchOptions: { executablePath: chromiumPath },
    },
    webServer: {
        command: 'node dev/scripts/startDevelopment.mjs --temporary-database',
        cwd: __dirname,
        env: { API_PORT: apiPort, PREVIEW_PORT: previewPort },
        wait: { stdout: /Katovolt is running/ },
        timeout: 180_000,
        gracefulShutdown: { signal: 'SIGINT', timeout: 20_000 },
    },
});
