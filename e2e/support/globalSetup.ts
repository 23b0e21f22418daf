import { exportWebBuild } from '@dev/host/expoCli';

/** PIPIT_REUSE_EXPORT=1 skips the export when only tests have changed. */
export default async function globalSetup(): Promise<void> {
  if (process.env.PIPIT_REUSE_EXPORT !== '1') await exportWebBuild();
}
