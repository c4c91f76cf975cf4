/** A WebSocket that connects to nothing. A test calls its `on...` handlers. */
export class FakeWebSocket {
  static instances = [];

  isClosed = false;

  constructor(url) {
    this.url = url;
    FakeWebSocket.instances.push(this);
  }

  close() {
    this.isClosed = true;
  }
}
