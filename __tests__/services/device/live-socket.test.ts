import { liveSocket } from '@/services/device/live-socket';

describe('liveSocket', () => {
  const originalWebSocket = globalThis.WebSocket;
  afterEach(() => Object.assign(globalThis, { WebSocket: originalWebSocket }));

  function connect() {
    const socket = { send: jest.fn(), close: jest.fn(), onopen: jest.fn(), onclose: jest.fn() };
    Object.assign(globalThis, { WebSocket: jest.fn(() => socket) });
    return {
      socket,
      close: liveSocket.connect({
        url: 'wss://seamport.test/live',
        firstFrame: 'credentials',
        onFrame: jest.fn(),
        onClose: jest.fn(),
      }),
    };
  }

  it('sends the first frame when it opens', () => {
    const { socket } = connect();

    socket.onopen();

    expect(socket.send).toHaveBeenCalledWith('credentials');
  });

  it('does not report a close that the app requested', () => {
    const { socket, close } = connect();

    close();

    expect(socket.close).toHaveBeenCalled();
    expect(socket.onclose).toBeNull();
  });
});
