import which from 'which';

const PREREQUISITES = {
  java: 'Java 17 or later',
  firebase: 'the Firebase CLI (npm install --global firebase-tools@14)',
  chromium: 'Chromium',
};

/** Returns the path of `command`, or exits with one line that names what to install. */
export function requireCommand(command: keyof typeof PREREQUISITES): string {
  const commandPath = which.sync(command, { nothrow: true });
  if (commandPath) return commandPath;
  console.error(`"${command}" is not on PATH: install ${PREREQUISITES[command]}.`);
  process.exit(1);
}
