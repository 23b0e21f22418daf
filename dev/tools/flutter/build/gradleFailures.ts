/** Gradle's report of a failed build. `where` is the script position that it prints for some failures. */
export function formatGradleFailure(cause: string, where?: string): string {
  return [
    '\nFAILURE: Build failed with an exception.\n',
    ...(where ? [`* Where:\n${where}\n`] : []),
    `* What went wrong:\n${cause}\n`,
    '* Try:\n> Run with --stacktrace option to get the stack trace.',
    '> Get more help at https://help.gradle.org.\n',
    'BUILD FAILED in 9s',
  ].join('\n');
}

function formatTaskFailure(taskName: string, cause: string): string {
  return formatGradleFailure(`Execution failed for task ':app:${taskName}'.\n> ${cause}`);
}

export function formatDartFailure(compilerOutput: string): string {
  const cause = "Process 'command 'flutter'' finished with non-zero exit value 1";
  const report = formatTaskFailure('compileFlutterBuildDebug', cause);
  return `${compilerOutput}\nTarget kernel_snapshot_program failed: Exception\n\n${report}`;
}

/** The stderr of each failure that the `buildFailure` condition can name. */
export function getFailureOutputs(projectDirectory: string) {
  const appModule = `${projectDirectory}/android/app`;
  return {
    compileError: formatDartFailure(
      "lib/main.dart:4:10: Error: The getter 'sped' isn't defined for the type 'Player'.\n" +
        'Try correcting the name to the name of an existing getter, or defining a getter or field named ' +
        "'sped'.\n    x += sped * dt;\n         ^^^^",
    ),
    missingArtifact: formatTaskFailure(
      'checkDebugAarMetadata',
      "Could not resolve all files for configuration ':app:debugRuntimeClasspath'.\n" +
        '   > Could not resolve androidx.camera:camera-core:1.5.0.\n' +
        '      > No cached version of androidx.camera:camera-core:1.5.0 available for offline mode.',
    ),
    versionConflict: formatTaskFailure(
      'checkDebugDuplicateClasses',
      'A failure occurred while executing com.android.build.gradle.internal.tasks.CheckDuplicatesRunnable\n' +
        '   > Duplicate class kotlin.collections.jdk8.CollectionsJDK8Kt found in modules ' +
        'kotlin-stdlib-2.3.20.jar and kotlin-stdlib-jdk8-1.7.10.jar',
    ),
    kotlinError:
      `e: file://${appModule}/src/main/kotlin/com/example/demo_app/MainActivity.kt:5:22 ` +
      "Unresolved reference 'FlutterActivity'.\n" +
      formatTaskFailure('compileDebugKotlin', 'Compilation error. See log for more details'),
    resourceError: formatTaskFailure(
      'processDebugResources',
      'Android resource linking failed\n' +
        `     ERROR: ${appModule}/src/main/AndroidManifest.xml:5:9-43: ` +
        'AAPT: error: resource mipmap/ic_launcher not found.',
    ),
    gradleScriptError: formatGradleFailure(
      "A problem occurred evaluating project ':app'.\n> Could not find method minSkd() for arguments [24].",
      `Build file '${appModule}/build.gradle.kts' line: 14`,
    ),
    incompatibleTool: formatGradleFailure(
      "An exception occurred applying plugin request [id: 'dev.flutter.flutter-gradle-plugin']\n" +
        "> Error: Your project's Gradle version (8.3.0) is lower than Flutter's minimum supported " +
        'version of 8.7.0. Please upgrade your Gradle version.',
      `Build file '${appModule}/build.gradle.kts' line: 1`,
    ),
    outOfMemory: formatTaskFailure('mergeExtDexDebug', 'java.lang.OutOfMemoryError: Java heap space'),
    killedByAndroid: formatGradleFailure(
      'Gradle build daemon disappeared unexpectedly (it may have been killed or may have crashed)',
    ),
    diskFull: formatTaskFailure('mergeDebugNativeLibs', 'java.io.IOException: No space left on device'),
    signingFailed: formatTaskFailure(
      'packageDebug',
      'com.android.ide.common.signing.KeytoolException: Failed to read key androiddebugkey from store',
    ),
    unknown: formatTaskFailure('generateLicenses', 'The license of one dependency could not be determined.'),
  };
}
