import { type ChildProcess, spawn } from 'node:child_process';
import { existsSync } from 'node:fs';

const serverPort = process.env.PORT ?? '4000';
const expoPort = process.env.EXPO_PORT ?? '8081';

if (!existsSync('backend/node_modules/better-sqlite3')) {
  console.error("The server's packages are not installed. Run: npm ci --prefix backend");
  process.exit(1);
}

console.log(`
Midmak
  On a phone:   scan the QR code below with Expo Go, on the same network as this computer.
                An iPhone also needs an Expo login: see docs/phone-builds.md.
  In a browser: open http://localhost:${expoPort} in a phone-sized window.
  Sign in:      demo@midmak.test has sample designs; any other address starts empty.
                The sign-in mail, with its code, prints in this terminal.
  Stop:         Ctrl-C
`);

// Expo shows its QR code only when it owns the terminal, so neither process is piped.
const childProcesses: ChildProcess[] = [
  spawn(process.execPath, ['--import', 'tsx', 'dev/server/main.ts'], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, PORT: serverPort },
  }),
  spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', '--go', '--port', expoPort], {
    cwd: 'dev/app',
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, EXPO_PUBLIC_SERVER_PORT: serverPort },
  }),
];

function stopChildProcesses(): void {
  for (const childProcess of childProcesses) childProcess.kill();
}

for (const childProcess of childProcesses) {
  childProcess.on('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopChildProcesses();
  });
}
process.on('SIGINT', stopChildProcesses);
process.on('SIGTERM', stopChildProcesses);
