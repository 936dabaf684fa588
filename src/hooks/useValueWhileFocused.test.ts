import {useIsFocused} from '@react-navigation/native';
import {renderHook} from '@testing-library/react-native';

import {useValueWhileFocused} from './useValueWhileFocused';

jest.mock('@react-navigation/native', () => ({useIsFocused: jest.fn()}));

function renderSteps(steps: [isFocused: boolean, value: string][]): string {
  const {result, rerender} = renderHook(
    ([isFocused, value]: [boolean, string]) => {
      jest.mocked(useIsFocused).mockReturnValue(isFocused);
      return useValueWhileFocused(value);
    },
    {initialProps: steps[0]},
  );
  steps.slice(1).forEach(step => rerender(step));
  return result.current;
}

it('follows the value on a focused screen', () => {
  expect(
    renderSteps([
      [true, 'first'],
      [true, 'second'],
    ]),
  ).toBe('second');
});

it('keeps the value of the moment when the screen was covered', () => {
  expect(
    renderSteps([
      [true, 'first'],
      [false, 'first'],
      [false, 'second'],
    ]),
  ).toBe('first');
});

it('returns the latest value when the screen is focused again', () => {
  expect(
    renderSteps([
      [false, 'first'],
      [false, 'second'],
      [true, 'second'],
    ]),
  ).toBe('second');
});
