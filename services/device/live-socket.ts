export interface SocketRequest {
  url: string;
  /** Sent as soon as the socket opens. */
  firstFrame: string;
  onFrame: (frame: string) => void;
  onClose: (code: number) => void;
}

export interface LiveSocket {
  /** Returns a function that closes the socket. Neither callback runs after it is called. */
  connect: (request: SocketRequest) => () => void;
}

export const liveSocket: LiveSocket = {
  connect({ url, firstFrame, onFrame, onClose }) {
    const socket = new WebSocket(url);
    socket.onopen = () => socket.send(firstFrame);
    socket.onmessage = (event) => onFrame(event.data);
    socket.onclose = (event) => onClose(event.code);
    return () => {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    };
  },
};
