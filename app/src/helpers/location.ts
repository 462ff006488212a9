import { SECOND } from '@groupware/core/time';
import * as Location from 'expo-location';

const PATIENCE_MS = 10 * SECOND;

export interface Position {
  lat: number;
  lng: number;
  /** In metres. It is kilometres where the user has allowed only an approximate location. */
  accuracy: number | null;
}

/** Where the phone is now. Null if the user refuses, location is off or no fix comes in time. */
export async function readPosition(): Promise<Position | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if (!(await Location.requestForegroundPermissionsAsync()).granted) return null;
    const fix = await Promise.race([
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
      new Promise<null>((resolve) => (timer = setTimeout(resolve, PATIENCE_MS, null))),
    ]);
    if (!fix) return null;
    const { latitude: lat, longitude: lng, accuracy } = fix.coords;
    return { lat, lng, accuracy: accuracy ? Math.ceil(accuracy) : null };
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
  }
}
