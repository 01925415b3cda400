import { createDecisionRecord, createIndexedAsset } from '../../../testing/factories';
import {
  applyDecisionChanges,
  createEmptyShards,
  getDecision,
  memoizeByShard,
} from '../decisionShards';

const asset = createIndexedAsset();
const decision = createDecisionRecord();

describe('applyDecisionChanges', () => {
  it('copies only the shard of the changed asset', () => {
    const shards = createEmptyShards();

    const changedShards = applyDecisionChanges(shards, [{ asset, decision }]);

    expect(changedShards.filter((shard, index) => shard !== shards[index])).toEqual([
      { [asset.id]: decision },
    ]);
  });

  it('leaves its input unchanged', () => {
    const shards = createEmptyShards();

    applyDecisionChanges(shards, [{ asset, decision }]);

    expect(getDecision(shards, asset)).toBeUndefined();
  });

  it('applies several changes to one shard', () => {
    const changes = ['a', 'b'].map((id) => ({ asset: { id, shardIndex: 0 }, decision }));

    expect(applyDecisionChanges(createEmptyShards(), changes)[0]).toEqual({
      a: decision,
      b: decision,
    });
  });

  it('removes the record for an undefined decision', () => {
    const shards = applyDecisionChanges(createEmptyShards(), [{ asset, decision }]);

    expect(applyDecisionChanges(shards, [{ asset, decision: undefined }])).toStrictEqual(
      createEmptyShards(),
    );
  });
});

it('recomputes only the changed shard of a memoized function', () => {
  const computePart = jest.fn((shard: object) => Object.keys(shard));
  const collectIds = memoizeByShard(computePart, (parts) => parts.flat());
  const shards = createEmptyShards();
  collectIds(shards);
  computePart.mockClear();

  const assetIds = collectIds(applyDecisionChanges(shards, [{ asset, decision }]));

  expect(assetIds).toEqual([asset.id]);
  expect(computePart).toHaveBeenCalledTimes(1);
});
