import type { LiveSocket, SocketRequest } from '@/services/device/live-socket';

export class FakeLiveSocket implements LiveSocket {
  readonly requests: SocketRequest[] = [];
  openRequest: SocketRequest | null = null;

  connect(request: SocketRequest): () => void {
    this.requests.push(request);
    this.openRequest = request;
    return () => {
      if (this.openRequest === request) this.openRequest = null;
    };
  }

  emitEvent(event: object): void {
    this.openRequest?.onFrame(JSON.stringify(event));
  }

  emitClose(code: number): void {
    this.openRequest?.onClose(code);
  }
}
