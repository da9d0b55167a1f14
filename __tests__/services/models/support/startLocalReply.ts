import type { Model } from '@/types/model';
import type { ReplyRequest } from '@/types/reply';

import { createRequest, startReply, type RecordedReply } from '../../providers/support/replies';
import type { ModelFixture } from './createModelFixture';

export function getCatalogModel({ catalog }: ModelFixture, modelId: string): Model {
  const model = catalog.getModel(modelId);
  if (!model) throw new Error(`modelId ${modelId} is not in the catalogue`);
  return model;
}

/** Sends a request for `fixture.modelId` to the local provider and records its events. */
export function startLocalReply(
  fixture: ModelFixture & { modelId: string },
  overrides?: Partial<ReplyRequest>,
): RecordedReply {
  const request = createRequest(getCatalogModel(fixture, fixture.modelId), overrides);
  return startReply(fixture.localModels.provider, request);
}
