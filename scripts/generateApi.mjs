// Writes the server's OpenAPI document and the app's API types. With --check, fails if either is outdated.
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import generateTypes, { astToString } from 'openapi-typescript';

import { requireServerPackages, runServerModule } from './serverPython.mjs';

const TYPES_HEADER = '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n\n';

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });

requireServerPackages(['fastapi']);
const { status, stdout: openApiJson } = runServerModule(['katovolt_server.openapi'], {
    stdio: ['ignore', 'pipe', 'inherit'],
});
if (status !== 0) {
    process.exit(1);
}

const contentsByPath = {
    'server/openapi.json': openApiJson,
    'services/api/schema.d.ts': TYPES_HEADER + astToString(await generateTypes(JSON.parse(openApiJson))),
};

for (const [path, contents] of Object.entries(contentsByPath)) {
    const fileUrl = new URL(`../${path}`, import.meta.url);
    if (!options.check) {
        writeFileSync(fileUrl, contents);
        console.log(`Wrote ${path}`);
    } else if (!existsSync(fileUrl) || readFileSync(fileUrl, 'utf8') !== contents) {
        console.error(`${path} is outdated. Run \`npm run generate:api\`.`);
        process.exitCode = 1;
    }
}
