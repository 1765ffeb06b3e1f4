export { expect } from '@playwright/test';

export { arrangeCircle, arrangeEvent, arrangeKid } from './arrange';
export { evaluateFakes, resumeApp, saveScreenshot, setOffline } from './device';
export { test } from './fixtures';
export { generateEmail, type TestUser } from './test-user';
