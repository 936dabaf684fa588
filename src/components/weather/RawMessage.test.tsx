import {screen} from '@testing-library/react-native';

import {renderWithProviders} from '../../../test/renderWithProviders';
import {RawMessage} from './RawMessage';

it('keeps the minus sign of light rain on the same line as its group', () => {
  renderWithProviders(<RawMessage text="7000 -RA N4915 - N4945" />);

  expect(screen.getByText('7000 -\u2060RA N4915 - N4945')).toBeOnTheScreen();
});
