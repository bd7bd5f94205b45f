import path from 'node:path';

const EVALUATION_MODULES: Record<string, string> = {
  sound: './sound',
  motion: './motion',
  shake: './shake',
  distance: './distance',
  'wake-word': './wakeWord',
  smile: './smile',
  solar: './solar',
};

async function runCommand(): Promise<void> {
  const [name = '', dataDirectory] = process.argv.slice(2);
  const modulePath = EVALUATION_MODULES[name];
  if (modulePath === undefined || dataDirectory === undefined) {
    const names = Object.keys(EVALUATION_MODULES).join('|');
    console.error(`usage: npm run evaluate -- <${names}> <data_directory>`);
    process.exit(2);
  }
  const { runEvaluation } = await import(modulePath);
  console.log(JSON.stringify(await runEvaluation(path.resolve(dataDirectory, name))));
}

void runCommand();
