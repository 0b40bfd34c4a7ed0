import {
  AI_TIMEOUT_MS,
  summaryResponseSchema,
} from '@reading-focus/domain/api/ai';
import OpenAI, { APIError } from 'openai';
import { z } from 'zod';
import { HttpError } from '../../http/httpError';
import type { LanguageModel } from './languageModel';
import { parseModelReply, scoreReplySchema } from './modelReply';
import { createScorePrompt, createSummaryPrompt, type Prompt } from './prompts';

export interface ChatCompletionsOptions {
  /** The model server's API root, such as `http://localhost:11434/v1`. */
  baseUrl: string;
  model: string;
  apiKey?: string | null;
  /** Added to each request body. The default turns thinking off. */
  requestFields?: Record<string, unknown>;
  timeoutMs?: number;
}

// The API's 504 has to reach the app before the app's own timeout.
const DEFAULT_TIMEOUT_MS = AI_TIMEOUT_MS - 2_000;
const TIMEOUT_REASON = Symbol('timeout');
const MAX_REPLY_TOKENS = 1_024;

function createResponseFormat(
  name: string,
  schema: z.ZodType,
): OpenAI.ResponseFormatJSONSchema {
  return {
    type: 'json_schema',
    json_schema: { name, strict: true, schema: z.toJSONSchema(schema) },
  };
}

const SCORE_FORMAT = createResponseFormat('score', scoreReplySchema);
const SUMMARY_FORMAT = createResponseFormat('summary', summaryResponseSchema);

/** Overrides every setting that the SDK would otherwise take from an `OPENAI_*` variable. */
function createClient({ baseUrl, apiKey }: ChatCompletionsOptions): OpenAI {
  const headers = {
    'Content-Type': 'application/json',
    ...(apiKey && { Authorization: `Bearer ${apiKey}` }),
  };
  return new OpenAI({
    // `URL` throws on an empty string, which the SDK would replace with api.openai.com.
    baseURL: new URL(baseUrl).href,
    // No option disables OPENAI_CUSTOM_HEADERS, so the SDK's headers are replaced whole.
    fetch: (url, init) => fetch(url, { ...init, headers }),
    apiKey: 'unused',
    // The debug level prints request bodies, and so notes.
    logLevel: 'off',
    maxRetries: 0,
  });
}

function createUnavailableError(error: unknown): HttpError {
  // An error response may quote the prompt, so it is not kept as the logged cause.
  return error instanceof APIError && error.status
    ? new HttpError(
        'dependency_unavailable',
        `the model server answered with status ${error.status}`,
      )
    : new HttpError(
        'dependency_unavailable',
        'the connection to the model server failed',
        { cause: error },
      );
}

/** A client for the operator's own chat-completions server: llama.cpp, vLLM or Ollama. */
export function createChatCompletionsModel(
  options: ChatCompletionsOptions,
): LanguageModel {
  const {
    model,
    requestFields = { reasoning_effort: 'none' },
    timeoutMs = DEFAULT_TIMEOUT_MS,
  } = options;
  const client = createClient(options);

  async function fetchCompletion(
    prompt: Prompt,
    responseFormat: OpenAI.ResponseFormatJSONSchema,
    signal?: AbortSignal,
  ): Promise<string> {
    // The SDK's own timeout stops at the response headers; this one covers the body too.
    // `AbortSignal.any` would be shorter, but on Node.js 20 it leaks with the SDK's listener.
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(TIMEOUT_REASON), timeoutMs);
    signal?.addEventListener('abort', () => controller.abort());
    try {
      signal?.throwIfAborted();
      const response = await client.chat.completions
        .create(
          {
            model,
            messages: [
              { role: 'system', content: prompt.instructions },
              { role: 'user', content: prompt.data },
            ],
            response_format: responseFormat,
            max_tokens: MAX_REPLY_TOKENS,
            temperature: 0,
            ...requestFields,
          },
          { signal: controller.signal },
        )
        .asResponse();
      return await response.text();
    } catch (error) {
      throw controller.signal.reason === TIMEOUT_REASON
        ? new HttpError(
            'dependency_timeout',
            `the model server did not answer within ${timeoutMs} ms`,
          )
        : createUnavailableError(error);
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    async scoreNote(request, signal) {
      const prompt = createScorePrompt(request);
      const body = await fetchCompletion(prompt, SCORE_FORMAT, signal);
      return parseModelReply(body, scoreReplySchema);
    },
    async summarizeNote(note, signal) {
      const prompt = createSummaryPrompt(note);
      const body = await fetchCompletion(prompt, SUMMARY_FORMAT, signal);
      return parseModelReply(body, summaryResponseSchema).summary;
    },
  };
}
