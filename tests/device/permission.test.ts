import { createPermissionGate } from '../../src/services/device/expo/permission';

function createGate(response) {
  const getResponse = async () => response;
  return createPermissionGate(getResponse, getResponse);
}

test.each([
  ['a grant', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  ['a first run', { status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  ['a first run on Android 13', { status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  ['a final refusal', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ['a grant with notifications off', { status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('maps the response of %s', async (_caseName, response, expected) => {
  expect(await createGate(response).getPermission()).toBe(expected);
});

test('reports denied after a refused prompt that Android would show again', async () => {
  const gate = createGate({ status: 'denied', granted: false, canAskAgain: true });

  await gate.requestPermission();

  expect(await gate.getPermission()).toBe('denied');
});
