// `npm run generate:firmware` bundles this script, because Node cannot resolve the app's extensionless imports.
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createSampleFirmware, FIRMWARE_SAMPLES } from '../sampleFirmware';

const OUTPUT_DIRECTORY = join('dev', 'sample-firmware');

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [sampleName, options] of Object.entries(FIRMWARE_SAMPLES)) {
    const { name, bytes } = createSampleFirmware(options);
    const filePath = join(OUTPUT_DIRECTORY, name);
    writeFileSync(filePath, bytes);
    console.log(`${sampleName.padEnd(10)} ${filePath}`);
}
