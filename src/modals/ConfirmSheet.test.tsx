import {fireEvent, screen} from '@testing-library/react-native';

import {renderWithProviders} from '../../test/renderWithProviders';
import {ConfirmSheet} from './ConfirmSheet';

it('closes without confirming when the pilot cancels', async () => {
  const onConfirm = jest.fn();
  const onClose = jest.fn();
  renderWithProviders(
    <ConfirmSheet
      isVisible
      title="Delete?"
      message="It is gone."
      confirmLabel="Delete"
      onConfirm={onConfirm}
      onClose={onClose}
    />,
  );

  fireEvent.press(await screen.findByRole('button', {name: 'Cancel'}));

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
