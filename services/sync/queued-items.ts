/** Presents queued creates as the items that pickers list, so that another record can name one before it syncs. */
import type { Operation } from '@/lib/queued-operations';
import type { QueuedRecord } from '@/stores/sync-queue';

import type * as api from '../generated';
import type { OfflineRecords, OfflineResource } from '../offline-records';

const UNSAVED_BASE_DATA = { archived: false, version: 0 };

function buildParty({ id, body }: QueuedRecord<api.PartyCreate>): api.PartyRead {
  return { contactName: '', email: null, phone: '', address: '', ...body, ...UNSAVED_BASE_DATA, id };
}

function buildMaterial({ id, body, labels }: QueuedRecord<api.MaterialCreate>): api.MaterialRead {
  const supplierName = labels[body.supplierId ?? ''] ?? null;
  const defaults = { safetyStock: '0', supplierId: null, purchasePrice: null, onHand: '0', avgCost: '0' };
  return { ...defaults, ...body, ...UNSAVED_BASE_DATA, id, supplierName };
}

function buildSample({ id, body, labels, queuedAt }: QueuedRecord<api.SampleCreate>): api.SampleSummary {
  const customerName = labels[body.customerId ?? ''] ?? null;
  const defaults = { customerId: null, sizes: [], colours: [], coverPhotoId: null };
  return { ...defaults, ...body, id, customerName, status: 'draft', createdAt: queuedAt };
}

function buildWorkshop({ id, body }: QueuedRecord<api.WorkshopCreate>): api.WorkshopRead {
  return { isOutsideFactory: false, ...body, ...UNSAVED_BASE_DATA, id };
}

function buildWorker({ id, body, labels }: QueuedRecord<api.WorkerCreate>): api.WorkerRead {
  return { ...body, ...UNSAVED_BASE_DATA, id, workshopName: labels[body.workshopId] ?? '' };
}

interface ItemSource<Item> {
  operation: Operation;
  buildItem: (record: QueuedRecord<never>) => Item;
}

const SOURCES: { [Resource in OfflineResource]?: ItemSource<OfflineRecords[Resource]> } = {
  materials: { operation: 'createMaterial', buildItem: buildMaterial },
  parties: { operation: 'createParty', buildItem: buildParty },
  samples: { operation: 'createSample', buildItem: buildSample },
  workers: { operation: 'createWorker', buildItem: buildWorker },
  workshops: { operation: 'createWorkshop', buildItem: buildWorkshop },
};

/** The items of `resource` among `records`. Orders and users have none: a queued order is only a draft. */
export function listQueuedItems<Resource extends OfflineResource>(
  resource: Resource,
  records: QueuedRecord[],
): OfflineRecords[Resource][] {
  const source = SOURCES[resource];
  if (!source) return [];
  return records
    .filter(({ operation }) => operation === source.operation)
    .map((record) => source.buildItem(record as QueuedRecord<never>));
}
