import { readFileSync } from 'node:fs';

import { CREDENTIAL_LIMITS, validatePasswordChange, validateSignIn } from './credentialRules';

test("the limits equal those in the server's OpenAPI file", () => {
    const { schemas } = JSON.parse(readFileSync('server/openapi.json', 'utf8')).components;
    const { newPassword } = schemas.PasswordChangeRequest.properties;

    expect(CREDENTIAL_LIMITS).toEqual({
        maxUsernameLength: schemas.LoginRequest.properties.username.maxLength,
        minPasswordLength: newPassword.minLength,
        maxPasswordLength: newPassword.maxLength,
    });
});

test.each([
    ['only spaces', '  ', 'auth.validation.usernameRequired'],
    ['64 characters between spaces', ` ${'a'.repeat(64)} `, null],
    ['65 characters', 'a'.repeat(65), 'auth.validation.usernameTooLong'],
])('validates a username of %s', (description, username, expectedKey) => {
    expect(validateSignIn({ username, password: 'x' })).toEqual({ username: expectedKey, password: null });
});

test.each([
    ['9 characters', 'a'.repeat(9), 'auth.validation.passwordTooShort'],
    ['10 characters', 'ş'.repeat(10), null],
    ['128 characters', 'a'.repeat(128), null],
    ['129 characters', 'a'.repeat(129), 'auth.validation.passwordTooLong'],
    ['9 emoji', '🔑'.repeat(9), 'auth.validation.passwordTooShort'],
    ['128 emoji', '🔑'.repeat(128), null],
    ['the current text', 'current password', 'auth.validation.passwordUnchanged'],
])('validates a new password of %s', (description, newPassword, expectedKey) => {
    const values = { currentPassword: 'current password', newPassword, repeatedPassword: newPassword };

    expect(validatePasswordChange(values).newPassword).toBe(expectedKey);
});
