export { default } from '../../../../features/visits/DaysScreen';
