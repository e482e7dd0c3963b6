/** Applies the events of the `/live` WebSocket. Their server models are in `notifications/live_events.py`. */
import type { QueryKey } from '@tanstack/react-query';
import { t } from 'i18next';
import { z } from 'zod';

import type { Notifier } from './device/notifier';
import { OfflineRecordsRefresher } from './offline-records';
import { queryClient } from './query-client';

/** Changes arrive in bursts, one per table and request, so they are applied together. */
export const INVALIDATION_DELAY_MS = 400;

export const pushTargetSchema = z.object({
  notificationId: z.string(),
  kind: z.string(),
  refType: z.string(),
  refId: z.string(),
  senderId: z.string().nullable(),
});

const liveEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('resync') }),
  z.object({ type: z.literal('change'), resource: z.string() }),
  z.object({ type: z.literal('push'), title: z.string(), body: z.string(), target: pushTargetSchema }),
]);

/** The queries that read a table. A table that is not listed can affect any figure, so it invalidates all queries. */
const QUERY_IDS_BY_RESOURCE: Partial<Record<string, string[]>> = {
  messages: ['listConversations', 'listConversationMessages'],
  notifications: ['listAlerts', 'listMessages', 'listConversations', 'getHome'],
  tasks: ['listTasks', 'getTask', 'compareWorkLogs', 'getHome'],
  work_logs: ['listWorkLogs', 'getWorkLog', 'compareWorkLogs'],
};
const ALL_RESOURCES = '*';

function isAffected([key]: QueryKey, resource: string): boolean {
  const queryIds = QUERY_IDS_BY_RESOURCE[resource];
  return !queryIds || (typeof key === 'object' && key !== null && '_id' in key && queryIds.includes(String(key._id)));
}

export class LiveEventHandler {
  private readonly changedResources = new Set<string>();
  private readonly offlineRecords = new OfflineRecordsRefresher();
  private invalidationTimeout: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly notifier: Notifier) {}

  /** Ignores heartbeats, and the event types of a newer server. */
  handleFrame(frame: string): void {
    const event = liveEventSchema.safeParse(JSON.parse(frame)).data;
    if (event?.type === 'resync') {
      this.scheduleInvalidation(ALL_RESOURCES);
      this.offlineRecords.refreshAll();
    } else if (event?.type === 'change') {
      this.scheduleInvalidation(event.resource);
      this.offlineRecords.refreshResource(event.resource);
    } else if (event?.type === 'push') {
      // If display fails, the notification is still in the alert or message centre.
      this.displayPush(event.title, event.body, event.target).catch(() => undefined);
    }
  }

  stop(): void {
    clearTimeout(this.invalidationTimeout);
    this.offlineRecords.stop();
  }

  private async displayPush(title: string, body: string, data: Record<string, unknown>): Promise<void> {
    if ((await this.notifier.getPermission()) !== 'granted') return;
    await this.notifier.display({ title, body, data }, t('inbox.channelName'));
  }

  private scheduleInvalidation(resource: string): void {
    this.changedResources.add(resource);
    this.invalidationTimeout ??= setTimeout(() => void this.invalidateQueries(), INVALIDATION_DELAY_MS);
  }

  /** Waits for its refetches before the next batch, so that a stream of changes cannot keep cancelling them. */
  private async invalidateQueries(): Promise<void> {
    const resources = [...this.changedResources];
    this.changedResources.clear();
    await queryClient.invalidateQueries({
      predicate: ({ queryKey }) => resources.some((resource) => isAffected(queryKey, resource)),
    });
    this.invalidationTimeout = undefined;
    this.changedResources.forEach((resource) => this.scheduleInvalidation(resource));
  }
}
