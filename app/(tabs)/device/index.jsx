export { default } from '../../../features/device/DeviceScreen';
