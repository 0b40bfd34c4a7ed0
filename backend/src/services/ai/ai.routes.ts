import { finished } from 'node:stream';
import {
  scoreRequestSchema,
  summaryRequestSchema,
} from '@reading-focus/domain/api/ai';
import { Router, type Response } from 'express';
import type { AppDependencies } from '../../dependencies';
import { parseInput } from '../../http/parseInput';
import { getOptionalUserId } from '../../middleware/authentication';
import { createRateLimiter } from '../../middleware/rateLimiter';
import { scoreNote } from './scoring.service';
import { summarizeNote, type SummaryDependencies } from './summary.service';

type AiDependencies = SummaryDependencies &
  Pick<AppDependencies, 'llmRateLimitPerHour' | 'llmGuestRateLimitPerHour'>;

const HOUR_SECONDS = 3_600;

/** Aborts when the client disconnects, so that no model time or quota goes to an unread reply. */
function createDisconnectSignal(response: Response): AbortSignal {
  const controller = new AbortController();
  finished(response, error => {
    if (error) {
      controller.abort();
    }
  });
  return controller.signal;
}

export function createAiRouter(dependencies: AiDependencies): Router {
  const router = Router();

  // In this order, so that an address over its own limit spends none of the guests' shared one.
  router.use(
    createRateLimiter(dependencies.pool, {
      name: 'llm',
      limit: dependencies.llmRateLimitPerHour,
      windowSeconds: HOUR_SECONDS,
    }),
    createRateLimiter(dependencies.pool, {
      name: 'llm-guests',
      limit: dependencies.llmGuestRateLimitPerHour,
      windowSeconds: HOUR_SECONDS,
      getKey: request => (getOptionalUserId(request) ? null : 'all'),
    }),
  );

  router.post('/score', async (request, response) => {
    const score = await scoreNote(
      dependencies.languageModel,
      parseInput(scoreRequestSchema, request.body),
      createDisconnectSignal(response),
    );
    response.json(score);
  });

  router.post('/summary', async (request, response) => {
    const summary = await summarizeNote(
      dependencies,
      getOptionalUserId(request),
      parseInput(summaryRequestSchema, request.body).note,
      createDisconnectSignal(response),
    );
    response.json({ summary });
  });

  return router;
}
