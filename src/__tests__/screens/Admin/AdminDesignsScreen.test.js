import { screen } from '@testing-library/react-native';
import { advanceTime, createDesign, fillFields, press } from '../../support';
import { openAdminScreen } from '../../support/catalogueAdmin';

test('the search text and the status filter are sent together', async () => {
  const { server } = await openAdminScreen('Designs');

  await fillFields({ 'Design number or name': ' r-10 ' });
  await press('Inactive', 'radio');

  expect(server.getRequests('GET /designs').at(-1).params).toMatchObject({
    q: 'r-10',
    active: false,
  });
});

test('a search without results offers all designs again', async () => {
  const { server } = await openAdminScreen('Designs');
  server.on('GET /designs', ({ params }, next) =>
    params.q ? { items: [], nextCursor: null } : next(),
  );
  await fillFields({ 'Design number or name': 'zzz' });
  await advanceTime();
  expect(screen.getByText('No designs match')).toBeOnTheScreen();

  await press('Show all designs');

  expect(screen.getByRole('button', { name: /^R-101/ })).toBeOnTheScreen();
});

test('an inactive design is tagged', async () => {
  const { server } = await openAdminScreen('Designs');
  server.on('GET /designs', () => ({
    items: [createDesign({ active: false })],
    nextCursor: null,
  }));

  await press('Inactive', 'radio');

  expect(screen.getAllByText('Inactive')).toHaveLength(2);
});

test('an empty catalogue leads to the design form', async () => {
  await openAdminScreen('Designs', { designs: [] });

  await press('Add your first design');

  expect(screen.getByRole('heading', { name: 'New design' })).toBeOnTheScreen();
});
