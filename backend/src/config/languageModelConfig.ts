import { z } from 'zod';
import { createChatCompletionsModel } from '../services/ai/chatCompletionsModel';
import type { LanguageModel } from '../services/ai/languageModel';
import { httpUrlSchema } from './environment';

const jsonObjectSchema = z
  .string()
  .transform((text, context): unknown => {
    try {
      return JSON.parse(text);
    } catch {
      context.addIssue('must be a JSON object');
      return z.NEVER;
    }
  })
  .pipe(z.record(z.string(), z.unknown(), 'must be a JSON object'));

export const languageModelConfigSchema = z.object({
  LLM_BASE_URL: httpUrlSchema,
  LLM_MODEL: z.string(),
  LLM_API_KEY: z.string().optional(),
  LLM_REQUEST_FIELDS: jsonObjectSchema.optional(),
});

export function createLanguageModel(
  config: z.infer<typeof languageModelConfigSchema>,
): LanguageModel {
  return createChatCompletionsModel({
    baseUrl: config.LLM_BASE_URL,
    model: config.LLM_MODEL,
    apiKey: config.LLM_API_KEY,
    requestFields: config.LLM_REQUEST_FIELDS,
  });
}
