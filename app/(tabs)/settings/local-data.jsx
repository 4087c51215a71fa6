export { default } from '../../../features/settings/LocalDataScreen';
