import { projectRoot, runProgram } from '../runScript';

const environment = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export function runExpo(args: string[], workingDirectory = projectRoot): void {
  runProgram(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: workingDirectory,
    env: environment,
  });
}
