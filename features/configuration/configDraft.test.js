import { getCycleWarning } from './configDraft';

test.each([
    [0, 1, 'alwaysOff'],
    [3, 3, 'mostlyOff'],
    [1, 4, 'mostlyOff'],
    [4, 3, null],
    [12, 0, null],
    [0, 0, null],
])('a cycle of %i s ON and %i s OFF has the warning %s', (interruptOnS, interruptOffS, expectedWarning) => {
    expect(getCycleWarning({ interruptOnS, interruptOffS })).toBe(expectedWarning);
});
