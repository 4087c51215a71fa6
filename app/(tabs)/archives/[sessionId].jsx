export { default } from '../../../features/archives/session/SessionScreen';
