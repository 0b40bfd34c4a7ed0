import type { Score, ScoreRequest } from '@reading-focus/domain/api/ai';
import type { LanguageModel } from './languageModel';
import { isOnlyRepetition } from './repetition';

const MAX_FOCUS_WITHOUT_PROGRESS = 30;

const REPETITION_SCORE: Score = {
  focus: 5,
  comprehension: 5,
  feedback:
    'This note only repeats itself. Try a sentence or two about something that happened, or an idea that stayed with you.',
};

export async function scoreNote(
  languageModel: LanguageModel,
  request: ScoreRequest,
  signal?: AbortSignal,
): Promise<Score> {
  if (isOnlyRepetition(request.note)) {
    return REPETITION_SCORE;
  }
  const score = await languageModel.scoreNote(request, signal);
  return request.pageTo === request.pageFrom
    ? { ...score, focus: Math.min(score.focus, MAX_FOCUS_WITHOUT_PROGRESS) }
    : score;
}
