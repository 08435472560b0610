import { checkGo, checkOnnxRuntime, checkPostgres, requirePrerequisites } from './prerequisites';
import { runCommand } from './run-command';

const testArguments = process.argv.length > 2 ? process.argv.slice(2) : ['./...'];

void requirePrerequisites([checkGo(), checkOnnxRuntime(), checkPostgres()]).then(() =>
  runCommand('go', ['-C', 'server', 'test', ...testArguments]),
);
