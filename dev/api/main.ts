import { parseEnvironment } from '../../backend/src/config/environment';
import {
  createLanguageModel,
  languageModelConfigSchema,
} from '../../backend/src/config/languageModelConfig';
import { startHttpServer } from '../../backend/src/http/server';
import { runCommand } from '../../backend/src/runCommand';
import { createDevDependencies, loadDevConfig } from './devDependencies';
import { createDevApp } from './devServer';

await runCommand(async () => {
  const config = loadDevConfig(process.env);
  const dependencies = createDevDependencies(config);
  if (process.env.LLM_BASE_URL) {
    dependencies.languageModel = createLanguageModel(
      parseEnvironment(languageModelConfigSchema),
    );
  }
  const { port } = await startHttpServer(createDevApp(dependencies), {
    host: config.HOST,
    port: config.PORT,
  });
  console.log(`API: http://${config.HOST}:${port}`);
});
