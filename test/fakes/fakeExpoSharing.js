// For `jest.mock('expo-sharing', …)`.
import { File } from 'expo-file-system';

export const shareAsync = jest.fn();

export const getLastSharedFile = () => new File(shareAsync.mock.lastCall[0]);
