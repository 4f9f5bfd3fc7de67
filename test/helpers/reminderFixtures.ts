export const ALERT_OPTIONS = { sound: true, vibrate: true };
export const FUTURE_FIRE_AT = new Date('2099-01-01T10:00Z');
export const UUID_PATTERN = /^[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$/;
