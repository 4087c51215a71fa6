/** The server's limits, in characters. A test compares them with its OpenAPI file. */
export const CREDENTIAL_LIMITS = { maxUsernameLength: 64, minPasswordLength: 10, maxPasswordLength: 128 };

// The server counts code points, and `length` counts UTF-16 units.
const countCharacters = (text) => [...text].length;

function validateUsername(username) {
    const length = countCharacters(username.trim());
    if (length === 0) {
        return 'auth.validation.usernameRequired';
    }
    return length > CREDENTIAL_LIMITS.maxUsernameLength ? 'auth.validation.usernameTooLong' : null;
}

function validatePassword(password) {
    if (password === '') {
        return 'auth.validation.passwordRequired';
    }
    return countCharacters(password) > CREDENTIAL_LIMITS.maxPasswordLength ? 'auth.validation.passwordTooLong' : null;
}

function validateNewPassword(newPassword, currentPassword) {
    if (countCharacters(newPassword) < CREDENTIAL_LIMITS.minPasswordLength) {
        return 'auth.validation.passwordTooShort';
    }
    return newPassword === currentPassword ? 'auth.validation.passwordUnchanged' : validatePassword(newPassword);
}

/** Returns each field's error as a translation key, or null for a valid field. */
export function validateSignIn({ username, password }) {
    return { username: validateUsername(username), password: validatePassword(password) };
}

/** Returns each field's error as a translation key, or null for a valid field. */
export function validatePasswordChange({ currentPassword, newPassword, repeatedPassword }) {
    return {
        currentPassword: validatePassword(currentPassword),
        newPassword: validateNewPassword(newPassword, currentPassword),
        repeatedPassword: repeatedPassword === newPassword ? null : 'auth.validation.passwordsDiffer',
    };
}
