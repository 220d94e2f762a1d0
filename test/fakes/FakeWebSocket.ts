export class FakeWebSocket {
  sentMessages = [];
  isClosed = false;

  send(text) {
    this.sentMessages.push(JSON.parse(text));
  }

  close() {
    this.isClosed = true;
    this.onclose?.();
  }

  receiveEvent(type) {
    this.onmessage?.({ data: JSON.stringify({ type }) });
  }
}
