export const DEV_SETTINGS_KEY = 'dev.settings';
export const SCHEDULED_NOTIFICATIONS_KEY = 'dev.scheduledNotifications';
export const SECURE_STORE_PREFIX = 'dev.secure.';
