import { v5 as createNameBasedUuid } from 'uuid';

const ID_NAMESPACE = '6f0c1f0e-53a1-4d0b-9a57-2d5b8e7c41d3';

/** A UUID that depends only on `sourceId` and `name`, so that a repeated operation creates no second record. */
export function deriveId(sourceId: string, name: string): string {
  return createNameBasedUuid(`${sourceId}:${name}`, ID_NAMESPACE);
}
