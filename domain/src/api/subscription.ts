import { z } from 'zod';

export const purchaseProofSchema = z.object({
  billingProvider: z.enum(['appStore', 'playStore']),
  /** The App Store's original transaction id, or Play's purchase token. */
  purchaseToken: z
    .string()
    .regex(
      /^\w[\w.-]{0,1999}$/,
      'must be a store transaction id or purchase token',
    ),
});

export const subscriptionResponseSchema = z.object({ isPremium: z.boolean() });

export type PurchaseProof = z.infer<typeof purchaseProofSchema>;
