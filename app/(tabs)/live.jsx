export { default } from '../../features/live/LiveScreen';
