import type { Score, ScoreRequest } from '@reading-focus/domain/api/ai';

/**
 * Each method makes one attempt. It rejects if the model is unavailable or slow, if its reply
 * is unusable, or if `signal` aborts.
 */
export interface LanguageModel {
  scoreNote(request: ScoreRequest, signal?: AbortSignal): Promise<Score>;
  summarizeNote(note: string, signal?: AbortSignal): Promise<string>;
}
