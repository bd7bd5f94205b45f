import path from 'node:path';

import { evaluateDistance } from './distance';
import { evaluateMotion } from './motion';
import { evaluateShake } from './shake';
import { evaluateSmile } from './smile';
import { evaluateSolar } from './solar';
import { evaluateSound } from './sound';
import { evaluateWakeWord } from './wakeWord';

const EVALUATIONS = new Map<string, (dataDirectory: string) => object | Promise<object>>([
  ['sound', evaluateSound],
  ['motion', evaluateMotion],
  ['shake', evaluateShake],
  ['distance', evaluateDistance],
  ['wake-word', evaluateWakeWord],
  ['smile', evaluateSmile],
  ['solar', evaluateSolar],
]);

async function runCommand(): Promise<void> {
  const [name = '', dataDirectory] = process.argv.slice(2);
  const runEvaluation = EVALUATIONS.get(name);
  if (runEvaluation === undefined || dataDirectory === undefined) {
    console.error(
      `usage: npm run evaluate -- <${[...EVALUATIONS.keys()].join('|')}> <data_directory>`,
    );
    process.exit(2);
  }
  console.log(JSON.stringify(await runEvaluation(path.resolve(dataDirectory, name))));
}

void runCommand();
