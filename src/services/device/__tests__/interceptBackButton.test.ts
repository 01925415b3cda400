import { BackHandler } from 'react-native';

import { interceptBackButton } from '../interceptBackButton';

const removeListener = jest.fn();
const addEventListener = jest
  .spyOn(BackHandler, 'addEventListener')
  .mockReturnValue({ remove: removeListener });

beforeEach(() => jest.clearAllMocks());

/** Returns whether the latest listener consumed the event. */
function emitBackPress() {
  const listener = addEventListener.mock.lastCall?.[1];
  return listener?.({ type: 'hardwareBackPress', timeStamp: 0 });
}

describe('interceptBackButton', () => {
  it('calls onPress', () => {
    const onPress = jest.fn();
    interceptBackButton(onPress);

    emitBackPress();

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('consumes the event, so that the navigator does not go back', () => {
    interceptBackButton(jest.fn());

    expect(emitBackPress()).toBe(true);
  });

  it('removes the listener when the returned function is called', () => {
    const releaseBackButton = interceptBackButton(jest.fn());

    releaseBackButton();

    expect(removeListener).toHaveBeenCalledTimes(1);
  });
});
