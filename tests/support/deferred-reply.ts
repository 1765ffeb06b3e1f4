import type { Reply, TestTransport } from './test-transport';

/** Holds the next request to `route` until the test calls `respond`. */
export function deferReply(transport: TestTransport, route: string) {
  let respond!: (reply: Reply) => void;
  const reply = new Promise<Reply>((resolve) => (respond = resolve));
  const requestReceived = new Promise<void>((resolve) => {
    transport.replyOnce(route, () => {
      resolve();
      return reply;
    });
  });
  return { requestReceived, respond };
}
