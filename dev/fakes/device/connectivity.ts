import type { Connectivity } from '@/services/device/connectivity';

export class FakeConnectivity implements Connectivity {
  private isOnline = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  subscribe(_healthUrl: string, onChange: (isOnline: boolean) => void): () => void {
    this.listeners.add(onChange);
    onChange(this.isOnline);
    return () => this.listeners.delete(onChange);
  }

  async refresh(): Promise<void> {
    this.setOnline(this.isOnline);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.forEach((listener) => listener(isOnline));
  }
}
