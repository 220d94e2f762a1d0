import { Dimensions } from 'react-native';

const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };

Dimensions.set({ window: PHONE, screen: PHONE });

afterEach(() => jest.clearAllTimers());
