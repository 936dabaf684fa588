import {act, fireEvent, screen} from '@testing-library/react-native';

import {outboxAtom, refuseItemAtom} from '@/api/outbox/outboxAtoms';
import {userStorage} from '@/utils/storage';

import {renderScreen} from '../../../test/renderWithProviders';

async function sendFeedback(text: string, pressCount = 1) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  const button = screen.getByRole('button', {name: 'Send'});
  await act(async () =>
    Array.from({length: pressCount}, () => fireEvent.press(button)),
  );
}

afterEach(() => jest.restoreAllMocks());

it('asks for text when the message is blank', async () => {
  renderScreen('Feedback');
  await sendFeedback(' \n');
  expect(screen.getByText('Write a few words.')).toBeTruthy();
});

it('names the limit and keeps a text that exceeds it', async () => {
  renderScreen('Feedback');
  await sendFeedback('ż'.repeat(2001));
  expect(
    screen.getByText('Shorten this to 2000 characters. It has 2001.'),
  ).toBeTruthy();
  expect(screen.getByLabelText('Message').props.value).toHaveLength(2001);
});

it('queues a double tap once', async () => {
  const {store} = renderScreen('Feedback');
  await sendFeedback('Wind correction', 2);
  expect(screen.getByText('Queued')).toBeTruthy();
  expect(store.get(outboxAtom)).toHaveLength(1);
});

it("returns to the text with the server's message after a refusal", async () => {
  const {store} = renderScreen('Feedback');
  await sendFeedback('Wind correction');
  act(() =>
    store.set(refuseItemAtom, store.get(outboxAtom)[0], 'text: is too long'),
  );

  expect(
    screen.getByText(
      'This was not accepted. The server says: “text: is too long”',
    ),
  ).toBeTruthy();
  expect(screen.getByLabelText('Message').props.value).toBe('Wind correction');
});

it('says so when the phone cannot store the message', async () => {
  renderScreen('Feedback');
  jest.spyOn(userStorage, 'set').mockImplementation(() => {
    throw new Error('disk full');
  });
  await sendFeedback('Wind correction');
  expect(screen.getByText(/could not be saved on your phone/)).toBeTruthy();
});
