import { createPermissionAdapter } from './createPermissionAdapter';

const NEVER_ASKED = { status: 'undetermined', granted: false, canAskAgain: true };
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const REFUSED_ONCE_ON_ANDROID = { status: 'denied', granted: false, canAskAgain: true };
const BLOCKED = { status: 'denied', granted: false, canAskAgain: false };

const createAdapter = (response) =>
  createPermissionAdapter(
    async () => response,
    async () => response,
  );

it.each([
  [NEVER_ASKED, 'undetermined'],
  [GRANTED, 'granted'],
  [REFUSED_ONCE_ON_ANDROID, 'undetermined'],
  [BLOCKED, 'denied'],
])('reads the status %j as %s', async (response, expectedStatus) => {
  expect(await createAdapter(response).getStatus()).toBe(expectedStatus);
});

it.each([
  [GRANTED, 'granted'],
  [REFUSED_ONCE_ON_ANDROID, 'denied'],
  [BLOCKED, 'denied'],
])('reads the result %j of a request as %s', async (response, expectedStatus) => {
  expect(await createAdapter(response).requestAccess()).toBe(expectedStatus);
});
