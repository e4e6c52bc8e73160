import {getErrorMessage} from './getErrorMessage';
import {runBuildCommand} from './runBuildCommand';

try {
  runBuildCommand(process.argv.slice(2), console);
} catch (error) {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
}
