import { checkGo, checkOnnxRuntime, requirePrerequisites } from './prerequisites';
import { runCommand } from './run-command';

void requirePrerequisites([checkGo(), checkOnnxRuntime()]).then(() =>
  runCommand('tsx', ['tools/evaluate/main.ts', ...process.argv.slice(2)]),
);
