import {act, screen} from '@testing-library/react-native';
import {BackHandler, Keyboard, Platform, Text} from 'react-native';

import {renderWithProviders} from '../../test/renderWithProviders';
import {BottomSheet} from './BottomSheet';
import {SheetUnderlay} from './SheetUnderlay';

function createScreen(props, sheetContent = null) {
  return (
    <SheetUnderlay>
      <BottomSheet isVisible title="Altitude" onClose={() => {}} {...props}>
        {sheetContent}
      </BottomSheet>
    </SheetUnderlay>
  );
}

const getUnderlayImportance = () =>
  screen.UNSAFE_getByType(SheetUnderlay).children[0].props
    .importantForAccessibility;

afterEach(() => jest.restoreAllMocks());

it('dismisses the keyboard before its content mounts', async () => {
  const events = [];
  jest
    .spyOn(Keyboard, 'dismiss')
    .mockImplementation(() => events.push('dismiss'));
  function Content() {
    events.push('render');
    return <Text>Field</Text>;
  }

  renderWithProviders(createScreen({}, <Content />));
  await screen.findByText('Field');

  expect(events.slice(0, 2)).toEqual(['dismiss', 'render']);
});

it('hides the screen from TalkBack only while it is open', async () => {
  renderWithProviders(createScreen({}));
  await screen.findByText('Altitude');
  expect(getUnderlayImportance()).toBe('no-hide-descendants');

  screen.rerender(createScreen({isVisible: false}));

  expect(getUnderlayImportance()).toBe('auto');
});

it('leaves the screen to TalkBack when it has no backdrop', async () => {
  renderWithProviders(createScreen({hasBackdrop: false}));
  await screen.findByText('Altitude');

  expect(getUnderlayImportance()).toBe('auto');
});

it("closes on Android's back button and consumes the event", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  renderWithProviders(createScreen({onClose}));
  await screen.findByText('Altitude');

  const isConsumed = await act(async () => addListener.mock.lastCall[1]());

  expect(isConsumed).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});
