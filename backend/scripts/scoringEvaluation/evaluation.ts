import { HttpError } from '../../src/http/httpError';
import type { LanguageModel } from '../../src/services/ai/languageModel';
import { scoreNote } from '../../src/services/ai/scoring.service';
import type { NoteCategory } from './labelledNotes';

export interface NoteResult {
  categoryName: string;
  note: string;
  latencyMs: number;
  /** Null if both scores are in the expected band. */
  failure: string | null;
}

async function findFailure(
  languageModel: LanguageModel,
  { passage, note }: NoteCategory['notes'][number],
  { min, max }: NoteCategory['expectedBand'],
): Promise<string | null> {
  try {
    const { focus, comprehension } = await scoreNote(languageModel, {
      ...passage,
      note,
    });
    return [focus, comprehension].every(score => score >= min && score <= max)
      ? null
      : `focus ${focus}, comprehension ${comprehension}, expected ${min}-${max}`;
  } catch (error) {
    // A slow or unusable reply counts against the model; a server that is down ends the run.
    if (error instanceof HttpError && error.code !== 'dependency_unavailable') {
      return error.message;
    }
    throw error;
  }
}

/** Scores one note at a time, so that latency includes no queueing. */
export async function evaluateCategory(
  languageModel: LanguageModel,
  category: NoteCategory,
): Promise<NoteResult[]> {
  const results: NoteResult[] = [];
  for (const labelledNote of category.notes) {
    const startTime = performance.now();
    const failure = await findFailure(
      languageModel,
      labelledNote,
      category.expectedBand,
    );
    results.push({
      categoryName: category.name,
      note: labelledNote.note,
      latencyMs: performance.now() - startTime,
      failure,
    });
  }
  return results;
}
