const { defineConfig } = require('@playwright/test');

const baseConfig = require('../../playwright.config');

module.exports = defineConfig({
    ...baseConfig,
    testDir: '.',
    timeout: 300_000,
    fullyParallel: true,
    use: { ...baseConfig.use, deviceScaleFactor: 2 },
    projects: [
        { name: 'en', use: { locale: 'en-GB' } },
        { name: 'tr', use: { locale: 'tr-TR' } },
    ],
});
