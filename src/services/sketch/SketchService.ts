import { desc, eq } from 'drizzle-orm';

import { AutosavedDocument } from '../core/AutosavedDocument';
import type { CoreServices } from '../core/CoreServices';
import { sketchesTable } from './schema';
import { SketchError } from './SketchError';
import type { SketchNode } from './SketchNode';

export const MAX_SKETCH_NAME_LENGTH = 60;

export type Sketch = typeof sketchesTable.$inferSelect;

export interface OpenSketch {
  name: string;
  document: AutosavedDocument<SketchNode[]>;
}

export function isValidSketchName(name: string): boolean {
  return name.trim() !== '' && name.length <= MAX_SKETCH_NAME_LENGTH;
}

export class SketchService {
  /** Kept after their screen closes, so that undo steps and changes that failed to save remain. */
  private readonly documents = new Map<string, OpenSketch['document']>();

  constructor(private readonly core: CoreServices) {}

  /** Most recently changed first. */
  listSketches(projectId: string): Promise<Sketch[]> {
    return this.core.database
      .select()
      .from(sketchesTable)
      .where(eq(sketchesTable.projectId, projectId))
      .orderBy(desc(sketchesTable.updatedAt));
  }

  /** Returns the id of an empty sketch, which is named with the first unused number. */
  async createSketch(projectId: string): Promise<string> {
    const { database, platform, i18n } = this.core;
    const usedNames = new Set((await this.listSketches(projectId)).map(({ name }) => name));
    const formatName = (number: number) => i18n.t('sketch:defaultName', { number });
    let number = 1;
    while (usedNames.has(formatName(number))) number++;

    const id = platform.random.createUuid();
    await database
      .insert(sketchesTable)
      .values({ id, projectId, name: formatName(number), nodes: [], updatedAt: new Date() });
    this.emitChange();
    return id;
  }

  /** Null when the sketch does not exist. */
  async openSketch(sketchId: string): Promise<OpenSketch | null> {
    const [sketch] = await this.core.database
      .select()
      .from(sketchesTable)
      .where(eq(sketchesTable.id, sketchId));
    if (!sketch) return null;
    const document =
      this.documents.get(sketchId) ??
      new AutosavedDocument(sketch.nodes, (nodes) => this.updateSketch(sketchId, { nodes }));
    this.documents.set(sketchId, document);
    return { name: sketch.name, document };
  }

  async renameSketch(sketchId: string, name: string): Promise<void> {
    if (!isValidSketchName(name)) {
      throw new SketchError('invalidName', `name must have 1 to ${MAX_SKETCH_NAME_LENGTH} characters`);
    }
    await this.updateSketch(sketchId, { name: name.trim() });
  }

  async deleteSketch(sketchId: string): Promise<void> {
    await this.core.database.delete(sketchesTable).where(eq(sketchesTable.id, sketchId));
    this.documents.delete(sketchId);
    this.emitChange();
  }

  private async updateSketch(sketchId: string, changes: Partial<Sketch>): Promise<void> {
    await this.core.database
      .update(sketchesTable)
      .set({ ...changes, updatedAt: new Date() })
      .where(eq(sketchesTable.id, sketchId));
    this.emitChange();
  }

  private emitChange(): void {
    this.core.events.emit('dataChanged', { scope: 'sketches' });
  }
}
