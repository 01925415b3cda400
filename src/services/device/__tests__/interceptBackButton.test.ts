import { BackHandler } from 'react-native';

import { interceptBackButton } from '../interceptBackButton';

const removeListener = jest.fn();
const addEventListener = jest
  .spyOn(BackHandler, 'addEventListener')
  .mockReturnValue({ remove: removeListener });

beforeEach(() => jest.clearAllMocks());

describe('interceptBackButton', () => {
  it('calls onPress and consumes the event, so that the navigator does not go back', () => {
    const onPress = jest.fn();
    interceptBackButton(onPress);
    const listener = addEventListener.mock.lastCall?.[1];

    const isConsumed = listener?.({ type: 'hardwareBackPress', timeStamp: 0 });

    expect(onPress).toHaveBeenCalledTimes(1);
    expect(isConsumed).toBe(true);
  });

  it('removes the listener when the returned function is called', () => {
    const releaseBackButton = interceptBackButton(jest.fn());

    releaseBackButton();

    expect(removeListener).toHaveBeenCalledTimes(1);
  });
});
