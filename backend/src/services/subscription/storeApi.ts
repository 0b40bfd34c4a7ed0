/** Covers every request of one verification. Sign-in may wait for it, so it is short. */
export const STORE_TIMEOUT_MS = 5_000;

// Malformed, never issued, or expired too long ago to be kept.
const UNKNOWN_PURCHASE_STATUSES = [400, 404, 410];

export class StoreStatusError extends Error {
  readonly status: number;

  constructor({ url, status }: Response) {
    // The path holds the purchase token, so the message names only the host.
    super(`${new URL(url).host} answered with status ${status}`);
    this.status = status;
  }
}

/** GETs a store's JSON record of a purchase; null if the store does not know the purchase. */
export async function fetchPurchaseRecord(
  url: string,
  bearerToken: string,
  signal: AbortSignal,
): Promise<unknown> {
  const response = await fetch(url, {
    headers: { Authorization: `Bearer ${bearerToken}` },
    signal,
  });
  if (UNKNOWN_PURCHASE_STATUSES.includes(response.status)) {
    await response.body?.cancel();
    return null;
  }
  return readJsonBody(response);
}

export async function readJsonBody(response: Response): Promise<unknown> {
  if (!response.ok) {
    await response.body?.cancel();
    throw new StoreStatusError(response);
  }
  return response.json();
}
