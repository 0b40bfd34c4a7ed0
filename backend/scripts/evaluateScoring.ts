import { parseEnvironment } from '../src/config/environment';
import {
  createLanguageModel,
  languageModelConfigSchema,
} from '../src/config/languageModelConfig';
import { runCommand } from '../src/runCommand';
import {
  evaluateCategory,
  type NoteResult,
} from './scoringEvaluation/evaluation';
import { NOTE_CATEGORIES } from './scoringEvaluation/labelledNotes';
import {
  formatFailures,
  formatTableRow,
  TABLE_HEADER,
} from './scoringEvaluation/report';

await runCommand(async () => {
  const config = parseEnvironment(languageModelConfigSchema);
  const languageModel = createLanguageModel(config);
  const allResults: NoteResult[] = [];

  console.log(
    `Scoring model-labelled notes with ${config.LLM_MODEL}\n\n${TABLE_HEADER}`,
  );
  for (const category of NOTE_CATEGORIES) {
    const results = await evaluateCategory(languageModel, category);
    console.log(formatTableRow(category.name, results));
    allResults.push(...results);
  }
  console.log(formatTableRow('all', allResults));
  console.log(formatFailures(allResults));
});
