import { MAX_NOTE_LENGTH } from '@reading-focus/domain/limits';
import { truncateText } from '@reading-focus/domain/text';
import type { LanguageModel } from '../../backend/src/services/ai/languageModel';

const FIRST_LETTER_OF_SENTENCE = /(?<=^|[.!?] )\p{Ll}/gu;

function formatSentences(note: string): string {
  return note
    .replace(/\s+/g, ' ')
    .replace(FIRST_LETTER_OF_SENTENCE, letter => letter.toUpperCase());
}

/** Stands in for the model server when `LLM_BASE_URL` is not set. */
export function createFakeLanguageModel(): LanguageModel {
  return {
    scoreNote: async () => ({
      focus: 82,
      comprehension: 74,
      feedback:
        'These are sample scores. Connect a language model to get feedback on your own note.',
    }),
    summarizeNote: async note =>
      truncateText(`Sample rewrite: ${formatSentences(note)}`, MAX_NOTE_LENGTH),
  };
}
