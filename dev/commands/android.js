// Installs the debug build on each connected device, and connects it to the services of `npm run dev`.
import { execFileSync, spawn } from 'node:child_process';
import { requireCommand, SetupError } from '../services/prerequisites.js';
import { runCommand, waitForExitCode } from '../services/runCommand.js';
import { PORTS } from '../services/settings.js';

const FORWARDED_SERVICES = ['metro', 'auth', 'firestore', 'functions'];

function listDeviceSerials() {
  const output = execFileSync('adb', ['devices'], { encoding: 'utf8' });
  return [...output.matchAll(/^(.+)\tdevice$/gm)].map(([, serial]) => serial);
}

function forwardServicePorts(serial) {
  for (const serviceName of FORWARDED_SERVICES) {
    const socket = `tcp:${PORTS[serviceName]}`;
    execFileSync('adb', ['-s', serial, 'reverse', socket, socket]);
  }
}

runCommand(async onStop => {
  requireCommand(
    'adb',
    'Install the Android SDK and add its platform-tools directory to PATH.',
  );
  const serials = listDeviceSerials();
  if (serials.length === 0) {
    throw new SetupError(
      'adb lists no device. Start an Android emulator, or connect a phone and allow USB debugging.',
    );
  }
  serials.forEach(forwardServicePorts);

  const build = spawn(
    'node_modules/.bin/react-native',
    [
      'run-android',
      '--no-packager',
      `--port=${PORTS.metro}`,
      ...process.argv.slice(2),
    ],
    { stdio: 'inherit' },
  );
  onStop(() => build.kill());
  return waitForExitCode(build);
});
