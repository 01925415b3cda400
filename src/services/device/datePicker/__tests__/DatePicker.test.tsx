import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DatePickerProps } from '../../../Services';
import { createDeviceServices } from '../../createDeviceServices';

const mockDialogModule = { open: jest.fn(), dismiss: jest.fn() };

jest.unmock('@react-native-community/datetimepicker');
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual<typeof import('react-native').TurboModuleRegistry>(
    'react-native/Libraries/TurboModule/TurboModuleRegistry',
  );
  const dialogModule = {
    open: (options: object) => mockDialogModule.open(options),
    dismiss: () => mockDialogModule.dismiss(),
  };
  return {
    ...registry,
    getEnforcing: (name: string) =>
      /^RNC.*Picker$/.test(name) ? dialogModule : registry.getEnforcing(name),
  };
});

const { DatePicker } = createDeviceServices();
const minimumDate = new Date(2019, 0, 1);
const chosenDate = new Date(2020, 7, 20);

function createPicker(props: Partial<DatePickerProps> = {}): ReactElement {
  return (
    <DatePicker
      value={new Date(2020, 5, 15)}
      minimumDate={minimumDate}
      locale="ru"
      colorScheme="dark"
      accentColor="#A78BFA"
      onChange={jest.fn()}
      onDismiss={jest.fn()}
      {...props}
    />
  );
}

if (Platform.OS === 'android') {
  let closeDialog: (result: object) => void;

  beforeEach(() => {
    mockDialogModule.open.mockReset().mockReturnValue(
      new Promise((resolve) => {
        closeDialog = resolve;
      }),
    );
    mockDialogModule.dismiss.mockReset().mockResolvedValue(true);
  });

  it('opens the dialog with the date bounds', async () => {
    await render(createPicker());

    expect(mockDialogModule.open).toHaveBeenCalledWith(
      expect.objectContaining({ minimumDate: minimumDate.getTime() }),
    );
  });

  it('does not reset the dialog on a later render', async () => {
    await render(createPicker());

    await screen.rerender(createPicker());

    expect(mockDialogModule.open).toHaveBeenCalledTimes(1);
  });

  it('reports the chosen date to the latest callback', async () => {
    const onChange = jest.fn();
    await render(createPicker());
    await screen.rerender(createPicker({ onChange }));

    await act(async () =>
      closeDialog({ action: 'dateSetAction', timestamp: chosenDate.getTime() }),
    );

    expect(onChange).toHaveBeenCalledWith(chosenDate);
  });

  it('reports a cancelled dialog', async () => {
    const onDismiss = jest.fn();
    await render(createPicker({ onDismiss }));

    await act(async () => closeDialog({ action: 'dismissedAction' }));

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  it('reports a dialog that failed to open as dismissed', async () => {
    const onDismiss = jest.fn();
    mockDialogModule.open.mockRejectedValue(new Error('Not attached to an Activity'));

    await render(createPicker({ onDismiss }));

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog on unmount', async () => {
    await render(createPicker());

    await screen.unmount();

    expect(mockDialogModule.dismiss).toHaveBeenCalledTimes(1);
  });
} else {
  it('shows an inline calendar in the language and theme of the app', async () => {
    await render(createPicker());

    expect(screen.root?.props).toMatchObject({
      displayIOS: 'inline',
      locale: 'ru',
      themeVariant: 'dark',
    });
  });

  it('reports the chosen date', async () => {
    const onChange = jest.fn();
    await render(createPicker({ onChange }));

    await fireEvent(screen.root!, 'change', { nativeEvent: { timestamp: chosenDate.getTime() } });

    expect(onChange).toHaveBeenCalledWith(chosenDate);
  });
}
