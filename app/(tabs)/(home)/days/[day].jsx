export { default } from '../../../../features/visits/DayScreen';
