import {fireEvent, screen} from '@testing-library/react-native';

import {outboxAtom} from '@/api/outbox/outboxAtoms';

import {renderScreen} from '../../../test/renderWithProviders';
import {createSignedInOptions, FIRST_SESSION} from '../../../test/signedInUser';

async function renderFilledForm() {
  const view = renderScreen('ErrorReport', {
    ...(await createSignedInOptions()),
    params: {aerodromeId: 'konary'},
  });
  await screen.findByText('Konary');
  fireEvent.changeText(screen.getByLabelText('Description'), ' Now 122.305 ');
  return view;
}

it('asks for a category', async () => {
  await renderFilledForm();
  fireEvent.press(screen.getByRole('button', {name: 'Send'}));
  expect(await screen.findByText('Choose what is wrong.')).toBeTruthy();
});

it('queues the report for the signed-in user', async () => {
  const {store} = await renderFilledForm();
  fireEvent.press(screen.getByRole('checkbox', {name: 'Frequency'}));
  fireEvent.press(screen.getByRole('button', {name: 'Send'}));
  await screen.findByText('Queued');

  const body = {
    aerodromeId: 'konary',
    category: 'FREQUENCY',
    text: 'Now 122.305',
  };
  expect(store.get(outboxAtom)).toMatchObject([
    {ownerId: FIRST_SESSION.userId, submission: {kind: 'ERROR_REPORT', body}},
  ]);
});
