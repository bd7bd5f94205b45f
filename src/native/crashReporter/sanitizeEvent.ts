import type { ErrorEvent, Exception } from '@sentry/react-native';
import { z } from 'zod';

import { LinkError } from '@/services/link/linkError';

const codedErrorSchema = z.object({ code: z.string().regex(/^[A-Z_]+$/) });

/** Copies only the fields that are known to hold no personal data. `error` caused the event. */
export function sanitizeEvent(event: ErrorEvent, error: unknown): ErrorEvent {
  const { mode, firmware, connectionState } = event.tags ?? {};
  const { app, device, os } = event.contexts ?? {};
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    tags: { mode, firmware, connectionState },
    contexts: {
      app: { in_foreground: app?.in_foreground },
      device: { manufacturer: device?.manufacturer, model: device?.model },
      os: { name: os?.name, version: os?.version },
    },
    breadcrumbs: event.breadcrumbs?.filter(
      ({ category }) => category === 'connection' || category === 'session',
    ),
    exception: {
      values: event.exception?.values?.map((exception) => sanitizeException(exception, error)),
    },
  };
}

function sanitizeException({ type, mechanism, stacktrace }: Exception, error: unknown): Exception {
  // Sentry parses a message line that contains a path as a frame without a position.
  const frames = stacktrace?.frames?.filter((frame) => frame.colno !== undefined);
  return { type, mechanism, value: getReportableMessage(error), stacktrace: frames && { frames } };
}

/** No pattern can find a preset name in free text, so only a LinkError keeps its message. */
function getReportableMessage(error: unknown): string {
  if (error instanceof LinkError) return `${error.code}: ${error.message}`;
  return codedErrorSchema.safeParse(error).data?.code ?? '[message removed]';
}
