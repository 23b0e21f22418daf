import type { Locator, Page } from '@playwright/test';

import { getSketchRoute } from '@/components/organisms/sketch/getSketchRoute';
import type { Services } from '@/createServices';
import type { Point } from '@/services/preview/widgetTree';
import type { SketchNode, WidgetType } from '@/services/sketch/SketchNode';
import { createProjectWithFiles } from '@dev/testing/testProjects';

import type { AppDriver } from './test';

export async function storeSketch(
  { sketches }: Services,
  projectId: string,
  nodes: SketchNode[],
): Promise<string> {
  const sketchId = await sketches.createSketch(projectId);
  const sketch = await sketches.openSketch(sketchId);
  sketch?.document.applyEdit(() => nodes);
  await sketch?.document.saveChanges();
  return sketchId;
}

/** Opens a sketch of `nodes` in a new project, and returns its route. */
export async function openSketch(app: AppDriver, nodes: SketchNode[] = []): Promise<string> {
  const services = await app.launchServices();
  const project = await createProjectWithFiles(services, {});
  const route = getSketchRoute(project.id, await storeSketch(services, project.id, nodes));
  await app.open(route);
  return route;
}

export function getSketchWidget(page: Page, type: WidgetType): Locator {
  return page.getByTestId(`sketch-${type}`).filter({ visible: true });
}

/** A point in `locator`'s box, by fractions of its size. */
export function getPointIn(locator: Locator, fraction: Point = { x: 0.5, y: 0.5 }): Promise<Point> {
  return locator.evaluate((element, { x, y }) => {
    const box = element.getBoundingClientRect();
    return { x: box.left + box.width * x, y: box.top + box.height * y };
  }, fraction);
}

/** Taps where `locator` is, whichever view takes the touch. */
export async function tapCenter(locator: Locator): Promise<void> {
  const { x, y } = await getPointIn(locator);
  await locator.page().mouse.click(x, y);
}

/** Presses at `start` and moves through `points`, without releasing. */
export async function startDrag(page: Page, start: Point, ...points: Point[]): Promise<void> {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  for (const { x, y } of points) await page.mouse.move(x, y, { steps: Math.ceil(10 / points.length) });
}

export async function dragPointer(page: Page, start: Point, ...points: Point[]): Promise<void> {
  await startDrag(page, start, ...points);
  await page.mouse.up();
}
