// For `jest.mock('expo-crypto', …)`: jest-expo's own mock returns no UUID and leaves random bytes at zero.
export { randomFillSync as getRandomValues, randomUUID } from 'node:crypto';
