import { flutterEngineHash } from '../../src/platform/payloadLayout';
import { isLocked, parseCatalog } from '../../src/services/toolchainComponents/catalog';

/** Returns one message for each reason why the component catalog cannot ship. */
export function listComponentProblems(catalogJson: unknown): string[] {
  return parseCatalog(catalogJson).flatMap((component) => {
    if (component.kind === 'archive' && component.version !== flutterEngineHash) {
      return `The component ${component.id} is for engine ${component.version}, expected ${flutterEngineHash}.`;
    }
    return isLocked(component)
      ? []
      : `The component ${component.id} is not locked. Run \`npm run components:lock\`.`;
  });
}
