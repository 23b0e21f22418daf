def checkReleaseInputs = tasks.register('checkReleaseInputs', Exec) {
    description = 'Fails when the toolchain payload is missing or a component is not locked.'
    workingDir = rootDir.parentFile
    commandLine 'node', '--import', 'tsx', 'scripts/checkRelease.ts'
}

tasks.matching { it.name == 'preReleaseBuild' }.configureEach {
    dependsOn checkReleaseInputs
}
