// Renders the PNG files in assets/ from constants/logo.js. Usage: node scripts/renderIcons.mjs
import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { LOGO_SHIELD_PATH, LOGO_WAVE_PATH } from '../constants/logo.js';

const IMAGE_SIZE = 1024;

function drawBackground(cornerRadius = 0) {
    return `<linearGradient id="brand" x2="1" y2="1">
            <stop stop-color="#7B2FBE" /><stop offset="0.6" stop-color="#3981B9" /><stop offset="1" stop-color="#44C8CA" />
        </linearGradient>
        <rect width="24" height="24" rx="${cornerRadius}" fill="url(#brand)" />`;
}

function drawLogo(scale) {
    return `<path d="${LOGO_SHIELD_PATH}${LOGO_WAVE_PATH}" transform="translate(12 12) scale(${scale}) translate(-12 -12)"
        fill="none" stroke="white" stroke-width="1.25" stroke-linecap="round" stroke-linejoin="round" />`;
}

const DRAWINGS = {
    'icon.png': drawBackground() + drawLogo(0.84),
    'adaptive-icon-background.png': drawBackground(),
    // A launcher shows only the central two thirds of an adaptive icon.
    'adaptive-icon-foreground.png': drawLogo(0.54),
    'splash-icon.png': drawBackground(6.5) + drawLogo(0.84),
};

const executablePath = process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
const browser = await chromium.launch({ executablePath });
try {
    const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
    for (const [fileName, drawing] of Object.entries(DRAWINGS)) {
        await page.setContent(`<svg viewBox="0 0 24 24" style="position: fixed; inset: 0">${drawing}</svg>`);
        await page.screenshot({ path: path.join(import.meta.dirname, '../assets', fileName), omitBackground: true });
    }
} finally {
    await browser.close();
}
