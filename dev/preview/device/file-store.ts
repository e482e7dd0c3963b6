import type { FileStore } from '@/services/device/file-store';

export const fileStore: FileStore = {
  async writeCacheFile(name, type, content) {
    return { uri: URL.createObjectURL(new Blob([content], { type })), name, type };
  },
  async appendToFormData(formData, fieldName, { uri, name, type }) {
    const content = await (await fetch(uri)).blob();
    formData.append(fieldName, new File([content], name, { type }));
  },
};
