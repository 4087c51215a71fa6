import { hasPermission } from './permissions';

describe.each(['writeConfig', 'setClock', 'updateFirmware', 'editCriteria', 'manageTemplates'])('%s', (permission) => {
    test.each([
        [{ role: 'engineer' }, true],
        [{ role: 'technician' }, false],
        [{ role: 'unknown' }, false],
        [null, false],
    ])('for user %j is %s', (user, expected) => {
        expect(hasPermission(user, permission)).toBe(expected);
    });
});
