// Checks everything about the Android build that needs no Android SDK.
import { checkBundle } from './android/checkBundle';
import { checkPrebuild } from './android/checkPrebuild';
import { runScript, withTemporaryDirectory } from './runScript';

runScript(async () => {
  await withTemporaryDirectory(checkPrebuild);
  await withTemporaryDirectory(checkBundle);
});
