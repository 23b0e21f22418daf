// Written by Pipit into GRADLE_USER_HOME/init.d/ before each build. Edits are overwritten.
import javax.inject.Inject
import org.gradle.api.services.BuildService
import org.gradle.api.services.BuildServiceParameters
import org.gradle.build.event.BuildEventsListenerRegistry
import org.gradle.tooling.events.FinishEvent
import org.gradle.tooling.events.OperationCompletionListener

// flutter runs Gradle with --quiet, which hides Gradle's own task lines.
abstract class TaskReporter implements BuildService<BuildServiceParameters.None>, OperationCompletionListener {
    void onFinish(FinishEvent event) {
        println "> Task ${event.descriptor.name}"
    }
}

abstract class TaskReporterPlugin implements Plugin<Gradle> {
    @Inject
    abstract BuildEventsListenerRegistry getListenerRegistry()

    void apply(Gradle gradle) {
        listenerRegistry.onTaskCompletion(gradle.sharedServices.registerIfAbsent('pipitTaskReporter', TaskReporter) {})
    }
}

// flutter build has no --offline flag.
if (System.getenv('PIPIT_GRADLE_OFFLINE') == 'true') gradle.startParameter.offline = true

def buildDirectory = System.getenv('PIPIT_BUILD_DIRECTORY')
if (buildDirectory != null && gradle.parent == null) {
    // Pipit cancels by removing the marker and then reading the pid. This is the opposite order, so a
    // daemon either gets killed or stops here.
    new File(buildDirectory, 'daemon.pid').text = ProcessHandle.current().pid().toString()
    if (!new File(buildDirectory, 'running').exists()) throw new GradleException('The build was cancelled')
    apply plugin: TaskReporterPlugin
}
