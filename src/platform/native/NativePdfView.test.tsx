import {fireEvent, render, screen} from '@testing-library/react-native';

import {NativePdfView} from './NativePdfView';

jest.mock('react-native-pdf', () => 'Pdf');

it('reports the first page when the document has loaded', () => {
  const onPageChange = jest.fn();
  render(
    <NativePdfView
      uri="file:///a.pdf"
      onPageChange={onPageChange}
      onError={jest.fn()}
    />,
  );

  fireEvent(screen.root, 'loadComplete', 12, '/a.pdf');

  expect(onPageChange).toHaveBeenCalledWith(1, 12);
});

it('passes the stored file to the library', () => {
  render(
    <NativePdfView
      uri="file:///a.pdf"
      onPageChange={jest.fn()}
      onError={jest.fn()}
    />,
  );

  expect(screen.root.props.source).toEqual({uri: 'file:///a.pdf'});
});
