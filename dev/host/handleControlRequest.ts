import type { IncomingMessage, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';

import { z } from 'zod';

import { getErrorText } from '@/services/core/AppError';

import { conditionsSchema } from '../device/conditions';
import type { DeviceSystem } from '../device/DeviceSystem';

const controlSchema = conditionsSchema.partial().extend({
  lifecycle: z.enum(['foreground', 'background', 'closed']).optional(),
  tapNotification: z.string().optional(),
  tapNotificationAction: z.string().optional(),
});

/** Applies a JSON object of changes to the device and answers with its state. */
export async function handleControlRequest(
  system: DeviceSystem,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  try {
    const { lifecycle, tapNotification, tapNotificationAction, ...conditions } = controlSchema.parse(
      await json(request),
    );
    system.setConditions(conditions);
    if (lifecycle) system.lifecycleChanges.emit(lifecycle);
    if (tapNotification) system.tapNotification(tapNotification, 'body');
    if (tapNotificationAction) system.tapNotification(tapNotificationAction, 'action');
    response.end(
      JSON.stringify({ ...system.conditions, notifications: [...system.notifications.values()] }, null, 2),
    );
  } catch (error) {
    response.writeHead(400).end(error instanceof z.ZodError ? z.prettifyError(error) : getErrorText(error));
  }
}
