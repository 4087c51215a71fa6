// Replaces expo-router's built-in route list, which a signed-out user could open.
export { default } from './+not-found';
