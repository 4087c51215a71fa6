export { default } from '../../../features/configuration/ChangeLogScreen';
