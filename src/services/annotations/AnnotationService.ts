import { Mutex } from 'async-mutex';
import { Buffer } from 'buffer';
import { desc, eq } from 'drizzle-orm';
import { join } from 'pathe';

import { AutosavedDocument } from '../core/AutosavedDocument';
import type { CoreServices } from '../core/CoreServices';
import type { PreviewService } from '../preview/PreviewService';
import type { PreviewWidget } from '../preview/widgetTree';
import type { Project } from '../projects/Project';
import { AnnotationError } from './AnnotationError';
import type { Mark } from './marks';
import { annotationsTable } from './schema';

const SCREENSHOT_FILE_NAME = 'screenshot.png';
const WIDGETS_FILE_NAME = 'widgets.json';

interface Dependencies extends CoreServices {
  preview: Pick<PreviewService, 'captureScreenshot' | 'getWidgetTree'>;
}

export type Annotation = typeof annotationsTable.$inferSelect;

export interface OpenAnnotation extends Omit<Annotation, 'marks'> {
  screenshotUri: string;
  /** As they were in the screenshot. Each `location.path` is relative to the project's root directory. */
  widgets: PreviewWidget[];
  document: AutosavedDocument<Mark[]>;
}

function getAnnotationDirectory(project: Project, annotationId = ''): string {
  return join(project.dataDirectory, 'annotations', annotationId);
}

export class AnnotationService {
  /** Kept after their screen closes, so that undo steps and changes that failed to save remain. */
  private readonly documents = new Map<string, OpenAnnotation['document']>();
  /** Keeps one capture's clean-up from removing the files of another. */
  private readonly captureMutex = new Mutex();

  constructor(private readonly dependencies: Dependencies) {}

  /** Freezes the running preview, which must be on screen, and returns the new annotation's id. */
  captureAnnotation(project: Project): Promise<string> {
    const { preview, platform, database } = this.dependencies;
    return this.captureMutex.runExclusive(async () => {
      const [{ width, height, pngBase64 }, tree] = await Promise.all([
        preview.captureScreenshot(project.id),
        preview.getWidgetTree(project.id),
      ]);
      if (width < 1 || height < 1) {
        throw new AnnotationError('previewHidden', `The preview's view measures ${width}x${height}`);
      }
      const widgets = tree.widgets.map((widget) => ({
        ...widget,
        location: { ...widget.location, path: join(project.appSubdirectory, widget.location.path) },
      }));

      const id = platform.random.createUuid();
      const directory = getAnnotationDirectory(project, id);
      await platform.fileSystem.writeBytes(
        join(directory, SCREENSHOT_FILE_NAME),
        Buffer.from(pngBase64, 'base64'),
      );
      await platform.fileSystem.writeText(join(directory, WIDGETS_FILE_NAME), JSON.stringify(widgets));
      await database
        .insert(annotationsTable)
        .values({ id, projectId: project.id, width, height, marks: [], createdAt: new Date() });
      await this.deleteUnusedCaptures(project, id);
      return id;
    });
  }

  /** Newest first, without the screenshots that have no mark. */
  async listAnnotations(projectId: string): Promise<Annotation[]> {
    const rows = await this.dependencies.database
      .select()
      .from(annotationsTable)
      .where(eq(annotationsTable.projectId, projectId))
      .orderBy(desc(annotationsTable.createdAt));
    return rows
      .map((row) => ({ ...row, marks: this.documents.get(row.id)?.store.getState().value ?? row.marks }))
      .filter(({ marks }) => marks.length > 0);
  }

  /** Null when the annotation does not exist. */
  async openAnnotation(project: Project, annotationId: string): Promise<OpenAnnotation | null> {
    const { database, platform } = this.dependencies;
    const [row] = await database.select().from(annotationsTable).where(eq(annotationsTable.id, annotationId));
    if (row?.projectId !== project.id) return null;
    const [screenshotUri, widgetsJson] = await Promise.all([
      this.readScreenshotUri(project, annotationId),
      platform.fileSystem.readText(join(getAnnotationDirectory(project, annotationId), WIDGETS_FILE_NAME)),
    ]);
    const { marks, ...details } = row;
    const document =
      this.documents.get(annotationId) ??
      new AutosavedDocument(marks, (newMarks) => this.writeMarks(annotationId, newMarks));
    this.documents.set(annotationId, document);
    return { ...details, screenshotUri, widgets: JSON.parse(widgetsJson) as PreviewWidget[], document };
  }

  /** The screenshot without its marks, as a `data:` URI. */
  async readScreenshotUri(project: Project, annotationId: string): Promise<string> {
    const path = join(getAnnotationDirectory(project, annotationId), SCREENSHOT_FILE_NAME);
    const bytes = await this.dependencies.platform.fileSystem.readBytes(path);
    return `data:image/png;base64,${Buffer.from(bytes).toString('base64')}`;
  }

  async shareImage(project: Project, pngBase64: string): Promise<void> {
    const { fileSystem, fileHandoff, config } = this.dependencies.platform;
    const path = join(config.cacheDirectory, 'annotations', `${project.name}-annotated.png`);
    await fileSystem.writeBytes(path, Buffer.from(pngBase64, 'base64'));
    await fileHandoff.shareFile(path, 'image/png');
  }

  async deleteAnnotation(project: Project, annotationId: string): Promise<void> {
    const { database, platform, events } = this.dependencies;
    await database.delete(annotationsTable).where(eq(annotationsTable.id, annotationId));
    this.documents.delete(annotationId);
    events.emit('dataChanged', { scope: 'annotations' });
    await platform.fileSystem.remove(getAnnotationDirectory(project, annotationId));
  }

  /** Deletes the screenshots that got no mark, and the files that an interrupted capture or deletion left. */
  private async deleteUnusedCaptures(project: Project, currentId: string): Promise<void> {
    const usedIds = new Set([currentId, ...(await this.listAnnotations(project.id)).map(({ id }) => id)]);
    const entries = await this.dependencies.platform.fileSystem.listDirectory(
      getAnnotationDirectory(project),
    );
    for (const { name } of entries) {
      if (!usedIds.has(name)) await this.deleteAnnotation(project, name);
    }
  }

  private async writeMarks(annotationId: string, marks: Mark[]): Promise<void> {
    const { database, events } = this.dependencies;
    await database.update(annotationsTable).set({ marks }).where(eq(annotationsTable.id, annotationId));
    events.emit('dataChanged', { scope: 'annotations' });
  }
}
