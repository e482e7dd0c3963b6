import type { AttachmentStore } from '@/services/device/attachment-store';

export class FakeAttachmentStore implements AttachmentStore {
  readonly urisById = new Map<string, string>();

  save = async (id: string): Promise<void> => void this.urisById.set(id, `file:///documents/${id}`);
  getUri = async (id: string): Promise<string | null> => this.urisById.get(id) ?? null;
  remove = async (id: string): Promise<void> => void this.urisById.delete(id);
}
