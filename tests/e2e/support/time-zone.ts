export const TIME_ZONE = 'America/Chicago';
