import { z } from 'zod';

/** A position in an account's history. */
export interface Cursor {
  /** The client has every change up to this number. */
  changeNumber: number;
  /** The account's latest commit when the cursor was issued; null before the first. */
  commitId: string | null;
}

export const INITIAL_CURSOR: Cursor = { changeNumber: 0, commitId: null };

const CURSOR_PATTERN = /^(0|\d{1,15}\.[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12})$/;

export function encodeCursor({ changeNumber, commitId }: Cursor): string {
  return commitId === null ? '0' : `${changeNumber}.${commitId}`;
}

export const cursorSchema = z
  .string()
  .regex(CURSOR_PATTERN, 'must be null or the cursor of an earlier response')
  .nullish()
  .transform((text): Cursor => {
    const [changeNumber, commitId = null] = (text ?? '0').split('.');
    return { changeNumber: Number(changeNumber), commitId };
  });
