import {runMain} from '../stack/runMain';
import {runServerTests} from '../stack/runServerTests';

runMain(lifecycle => runServerTests(lifecycle, process.argv.slice(2)));
