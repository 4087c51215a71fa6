import fs from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

export function readText(...pathSegments) {
    return fs.readFileSync(path.join(...pathSegments), 'utf8');
}

export function readJson(...pathSegments) {
    return JSON.parse(readText(...pathSegments));
}
