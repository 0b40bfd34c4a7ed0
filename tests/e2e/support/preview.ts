import express from 'express';
import { execFileSync } from 'node:child_process';
import { startHttpServer } from '../../../backend/src/http/server';
import { seedCatalog } from '../../../dev/api/catalog/seedCatalog';
import { createTemporaryDatabase } from '../../../dev/api/databases';
import {
  createDevDependencies,
  loadDevConfig,
} from '../../../dev/api/devDependencies';
import { createDevApp } from '../../../dev/api/devServer';

export interface Preview {
  url: string;
  close(): Promise<void>;
}

/** Builds the dev entry point for production, and serves it with the API on a temporary database. */
export async function startPreview(): Promise<Preview> {
  execFileSync('npm', ['run', 'build', '--workspace', 'dev/app']);
  const database = await createTemporaryDatabase();
  const dependencies = createDevDependencies(
    loadDevConfig({ DATABASE_URL: database.url }),
  );
  await seedCatalog(dependencies.pool);

  const app = express()
    .use('/api', createDevApp(dependencies))
    .use(express.static('dev/app/dist'));
  const server = await startHttpServer(app, { host: '127.0.0.1', port: 0 });
  return {
    url: `http://127.0.0.1:${server.port}`,
    async close() {
      await server.close();
      await dependencies.pool.end();
      await database.drop();
    },
  };
}
