import { scoreResponseSchema } from '@reading-focus/domain/api/ai';
import { MAX_FEEDBACK_LENGTH } from '@reading-focus/domain/limits';
import { feedbackSchema } from '@reading-focus/domain/records';
import { fitsLength, truncateText } from '@reading-focus/domain/text';
import { z } from 'zod';
import { HttpError } from '../../http/httpError';

// Some model servers leave these in the content even when a schema constrains it.
const LEADING_THINK_BLOCK = /^\s*<think>.*?<\/think>/s;
const ENCLOSING_CODE_FENCE = /^```(?:json)?(.*)```$/is;

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish() }),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema]) });

function truncateFeedback(feedback: string): string {
  return fitsLength(feedback, MAX_FEEDBACK_LENGTH)
    ? feedback
    : `${truncateText(feedback, MAX_FEEDBACK_LENGTH - 1)}…`;
}

export const scoreReplySchema = scoreResponseSchema.extend({
  feedback: z.string().overwrite(truncateFeedback).pipe(feedbackSchema),
});

// The error is logged and a reply may quote the note, so `reason` must not quote the reply.
function createReplyError(reason: string): HttpError {
  return new HttpError('invalid_model_reply', `the model's reply ${reason}`);
}

function parseJson<T>(text: string, schema: z.ZodType<T>): T {
  try {
    return schema.parse(JSON.parse(text));
  } catch (error) {
    if (error instanceof z.ZodError) {
      const paths = error.issues.map(
        issue => issue.path.join('.') || 'its root',
      );
      throw createReplyError(`is invalid at ${paths.join(', ')}`);
    }
    throw createReplyError('is not JSON');
  }
}

/** Parses the message content in a chat-completions response body; throws a 502 if unusable. */
export function parseModelReply<T>(
  responseBody: string,
  contentSchema: z.ZodType<T>,
): T {
  const [choice] = parseJson(responseBody, completionSchema).choices;
  if (choice.finish_reason === 'length') {
    throw createReplyError('was truncated at max_tokens');
  }
  const content = (choice.message.content ?? '')
    .replace(LEADING_THINK_BLOCK, '')
    .trim()
    .replace(ENCLOSING_CODE_FENCE, '$1');
  return parseJson(content, contentSchema);
}
