import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { AppError } from '../AppError';
import { calendarEntry } from './calendarEntry';

/** Opens the phone's own "new event" form, filled in. Only iOS 16 wants a permission for that. */
export async function addToCalendar(event) {
  if (Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17) await requestCalendarPermissionsAsync();
  await createEventInCalendarAsync(calendarEntry(event)).catch((cause) => {
    throw new AppError('calendar_unavailable', { cause });
  });
}
