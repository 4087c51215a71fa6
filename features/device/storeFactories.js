import { createClockStore } from '../clock/clockStore';
import { createFirmwareStore } from '../firmware/firmwareStore';

export const DEVICE_STORE_FACTORIES = { clock: createClockStore, firmware: createFirmwareStore };
