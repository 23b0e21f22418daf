// Read in place, so that a new payload needs no prebuild. The directory may be missing in a debug build.
android.sourceSets.main.assets.srcDir(new File(rootDir.parentFile, project.property('pipit.payloadDirectory')))
android.androidResources.noCompress.add(project.property('pipit.payloadPartExtension'))

// A Google Play rule that is fatal in release builds. Pipit is sideloaded.
android.lint.disable.add('ExpiredTargetSdkVersion')
