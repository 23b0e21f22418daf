// Gradle runs this before a release build; see plugins/overlay/app/release-check.gradle.
import path from 'node:path';

import componentCatalog from '../assets/components.json';
import { payloadOutputDirectory } from '../src/platform/payloadLayout';
import { listComponentProblems } from './android/listComponentProblems';
import { listPayloadProblems } from './payload/listPayloadProblems';
import { projectRoot, runScript } from './runScript';

runScript(() => {
  const problems = [
    ...listPayloadProblems(path.join(projectRoot, payloadOutputDirectory)),
    ...listComponentProblems(componentCatalog),
  ];
  if (problems.length > 0) throw new Error(['Cannot build a release:', ...problems].join('\n  '));
});
