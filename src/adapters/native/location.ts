import * as Location from 'expo-location';
import type { PhoneLocation } from '../platform';

const MAX_POSITION_AGE_MS = 15_000;
const POSITION_TIMEOUT_MS = 10_000;

async function measurePosition(): Promise<Location.LocationObject | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>(
    (resolve) => (timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS)),
  );
  try {
    return await Promise.race([
      Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.High,
        mayShowUserSettingsDialog: false,
      }),
      timeout,
    ]);
  } finally {
    clearTimeout(timer);
  }
}

export const location: PhoneLocation = {
  async getPosition(shouldPrompt) {
    const permission = await (shouldPrompt
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (!permission.granted || !(await Location.hasServicesEnabledAsync())) return null;
    const position =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await measurePosition());
    return position && [position.coords.latitude, position.coords.longitude];
  },
};
