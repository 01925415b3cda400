import { isAndroid } from './support/deviceState';
import { emitChange } from './support/nativeModule';
import { photoLibrary } from './support/photoLibrary';

const listener = jest.fn();
let unsubscribe: () => void;

beforeEach(() => {
  listener.mockClear();
  unsubscribe = photoLibrary.subscribeToChanges(listener);
});

afterEach(() => unsubscribe());

it('reports a change without details as unspecified', () => {
  emitChange({ hasIncrementalChanges: false });

  expect(listener).toHaveBeenCalledWith({ type: 'unspecified' });
});

it('reports nothing after unsubscribing', () => {
  unsubscribe();

  emitChange({ hasIncrementalChanges: false });

  expect(listener).not.toHaveBeenCalled();
});

if (!isAndroid) {
  const updateEvent = {
    hasIncrementalChanges: true,
    insertedAssets: [],
    deletedAssets: [],
    updatedAssets: ['ph://updated'],
  };

  it('reports the ids when only existing assets changed', () => {
    emitChange(updateEvent);

    expect(listener).toHaveBeenCalledWith({ type: 'updated', assetIds: ['ph://updated'] });
  });

  it.each(['insertedAssets', 'deletedAssets'])(
    'reports a change with %s as unspecified',
    (field) => {
      emitChange({ ...updateEvent, [field]: ['ph://other'] });

      expect(listener).toHaveBeenCalledWith({ type: 'unspecified' });
    },
  );
}
