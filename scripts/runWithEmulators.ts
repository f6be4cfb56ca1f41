import { runWithEmulators } from './emulatorProcess';

const quotedArguments = process.argv.slice(2).map((argument) => JSON.stringify(argument));
runWithEmulators('test', quotedArguments.join(' '));
