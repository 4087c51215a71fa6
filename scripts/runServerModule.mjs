// Usage: node scripts/runServerModule.mjs MODULE [ARGUMENTS...]
import { requireServerPackages, runServerModule } from './serverPython.mjs';

const moduleArguments = process.argv.slice(2);

requireServerPackages([moduleArguments[0]]);
process.exitCode = runServerModule(moduleArguments).status ?? 1;
