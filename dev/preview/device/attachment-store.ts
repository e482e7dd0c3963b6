import type { AttachmentStore } from '@/services/device/attachment-store';

const openCache = () => caches.open('sync-attachments');

/** Keeps files in the browser's Cache API, which survives a reload. */
export const attachmentStore: AttachmentStore = {
  async save(id, sourceUri) {
    const content = await (await fetch(sourceUri)).blob();
    await (await openCache()).put(`/${id}`, new Response(content));
  },
  async getUri(id) {
    const response = await (await openCache()).match(`/${id}`);
    return response ? URL.createObjectURL(await response.blob()) : null;
  },
  async remove(id) {
    await (await openCache()).delete(`/${id}`);
  },
};
