import {z} from 'zod';

import {
  zErrorReportRequest,
  zFeedbackRequest,
  zFuelReportRequest,
} from '@/generated/zod.gen';

const submissionSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('FUEL_REPORT'),
    body: zFuelReportRequest.omit({id: true}),
  }),
  z.object({
    kind: z.literal('ERROR_REPORT'),
    body: zErrorReportRequest.omit({id: true}),
  }),
  z.object({
    kind: z.literal('FEEDBACK'),
    body: zFeedbackRequest.omit({id: true}),
  }),
]);

export const outboxItemSchema = z.object({
  /** Sent with the body. The server ignores a repeated id, so a retry never duplicates. */
  id: z.uuid(),
  /** The only user whose token may carry this item; `null` for anonymous feedback. */
  ownerId: z.string().nullable(),
  createdAtMs: z.number(),
  submission: submissionSchema,
});

export const refusedItemSchema = outboxItemSchema.extend({message: z.string()});

export type Submission = z.infer<typeof submissionSchema>;
export type OutboxItem = z.infer<typeof outboxItemSchema>;
export type RefusedItem = z.infer<typeof refusedItemSchema>;

export const ENDPOINTS: Record<
  Submission['kind'],
  {path: string; needsSignIn: boolean}
> = {
  FUEL_REPORT: {path: '/fuel-reports', needsSignIn: true},
  ERROR_REPORT: {path: '/error-reports', needsSignIn: true},
  FEEDBACK: {path: '/feedback', needsSignIn: false},
};
