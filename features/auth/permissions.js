/** The roles that may perform each restricted action. Every signed-in user may do everything else. */
const ROLES_BY_PERMISSION = {
    writeConfig: ['engineer'],
    setClock: ['engineer'],
    updateFirmware: ['engineer'],
    editCriteria: ['engineer'],
    manageTemplates: ['engineer'],
};

/** @param {keyof typeof ROLES_BY_PERMISSION} permission */
export function hasPermission(user, permission) {
    return ROLES_BY_PERMISSION[permission].includes(user?.role);
}
