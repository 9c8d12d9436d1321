// The library cannot be automocked, because jest-expo lacks its Android channel module.

export const AndroidImportance = { NONE: 2, DEFAULT: 5, HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const addNotificationResponseReceivedListener = jest.fn();
export const cancelScheduledNotificationAsync = jest.fn();
export const clearLastNotificationResponse = jest.fn();
export const dismissNotificationAsync = jest.fn();
export const getAllScheduledNotificationsAsync = jest.fn();
export const getLastNotificationResponse = jest.fn();
export const getNotificationChannelAsync = jest.fn();
export const getPermissionsAsync = jest.fn();
export const getPresentedNotificationsAsync = jest.fn();
export const requestPermissionsAsync = jest.fn();
export const scheduleNotificationAsync = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const setNotificationHandler = jest.fn();
