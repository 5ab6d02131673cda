/** `npm run dev`: starts the server and then the app, and stops both together. */
import { type ChildProcess, spawn, spawnSync } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

const SERVER_URL = 'http://localhost:8000';
const APP_PORT = '8081';
const POLL_INTERVAL_MS = 300;
const PYTHON_ARGUMENTS = ['-C', 'server', 'run', 'python'];

const listensOnLan = process.argv.includes('--lan');
const children: ChildProcess[] = [];

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function stopChildren(): void {
  children.forEach((child) => child.kill('SIGTERM'));
}

function startChild(command: string, commandArguments: string[], variables: object): void {
  const child = spawn(command, commandArguments, {
    stdio: 'inherit',
    env: { ...process.env, ...variables },
  });
  child.on('exit', (exitCode) => {
    stopChildren();
    process.exit(exitCode ?? 0);
  });
  children.push(child);
}

function checkServerPackages(): void {
  const { error, status } = spawnSync('poetry', [
    ...PYTHON_ARGUMENTS,
    '-c',
    'import corsheaders, django, unfold',
  ]);
  if (error) {
    exitWithMessage('Poetry is missing: install Poetry 2, then run `poetry -C server install`.');
  }
  if (status !== 0) {
    exitWithMessage("The server's packages are missing: run `poetry -C server install`.");
  }
}

function isServerResponding(): Promise<boolean> {
  return fetch(`${SERVER_URL}/dev/`).then(
    () => true,
    () => false,
  );
}

async function main(): Promise<void> {
  checkServerPackages();
  if (await isServerResponding()) {
    exitWithMessage(`Another server answers at ${SERVER_URL}: stop it and try again.`);
  }
  process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);

  console.log('Preparing the database. The first start also creates the sample data.');
  startChild('poetry', [...PYTHON_ARGUMENTS, '-m', 'dev'], {
    LISTEN_ON_LAN: String(listensOnLan),
    SERVER_PORT: new URL(SERVER_URL).port,
  });
  while (!(await isServerResponding())) {
    await sleep(POLL_INTERVAL_MS);
  }

  console.log(`
  App                http://localhost:${APP_PORT}
  Employer console   ${SERVER_URL}/console/
  Operator console   ${SERVER_URL}/operations/
  Test logins, tools ${SERVER_URL}/dev/
`);
  const expoArguments = [
    'start',
    'dev',
    '--dev-client',
    '--port',
    APP_PORT,
    listensOnLan ? '--lan' : '--localhost',
  ];
  startChild(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    EXPO_OFFLINE: '1',
  });
}

void main();
