import { runPythonModule } from '../dev/environment/server';
import { runMain } from './runMain';

runMain(async () => runPythonModule(process.argv.slice(2)));
