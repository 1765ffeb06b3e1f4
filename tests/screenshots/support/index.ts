export { evaluateFakes, setOffline } from '../../e2e/support';
export * from './actions';
export { test } from './fixtures';
export { openScreen } from './screens';
