import { screen } from '@testing-library/react-native';

import type { Kid } from '../../src/services/api/types';
import { buildCircle, buildKid } from '../support/builders';
import { getButton, renderApp } from '../support/render-app';

function renderEditor(copyFields: Partial<Kid>) {
  return renderApp({
    rows: {
      circles: [buildCircle(), buildCircle({ id: 'circle-2', name: 'Swim Club' })],
      kids: [buildKid(), buildKid({ id: 'copy', circleId: 'circle-2', ...copyFields })],
    },
    route: { name: 'KidEditor', params: { kidId: 'kid-1' } },
  });
}

test.each([
  ['both fields of an equal copy', {}, [{ name: 'May', driverNotes: 'Nut allergy' }]],
  ['only the name of a copy with its own notes', { driverNotes: 'Gate B' }, [{ name: 'May' }]],
  ['no field of another guardian’s copy', { guardianUserIds: ['user-2'] }, []],
])('a new name and new notes change %s', async (_, copyFields, expectedBodies) => {
  const { user, transport } = await renderEditor(copyFields);

  await user.paste(screen.getByLabelText('Name'), 'May');
  await user.paste(screen.getByLabelText('Notes for drivers'), 'Nut allergy');
  await user.press(getButton('Save kid'));

  expect(transport.listBodies('PATCH /kids/copy')).toEqual(expectedBodies);
});

test('names the circle that gets a change', async () => {
  await renderEditor({});

  expect(screen.getAllByText(/Changes are also saved in Swim Club\./)).toHaveLength(2);
});

test('names the circle that keeps its own notes', async () => {
  await renderEditor({ driverNotes: 'Gate B' });

  expect(screen.getByText(/It’s different in Swim Club/)).toBeOnTheScreen();
});
