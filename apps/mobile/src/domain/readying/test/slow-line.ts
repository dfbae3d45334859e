const nameIn = (url) => /([\w-]+)\.\d+s\.wav/.exec(url)?.[1];

export const readied = ({ files }) =>
  [...files.ready.data.keys()].filter((name) => !name.endsWith('.part')).map(nameIn);

export const audioRequests = ({ requests }) => requests.flatMap(({ url }) => nameIn(url) ?? []);

/** Sends audio at 200 kB a second of the phone's time. Gives the names that are on the line. */
export function slowLine(phone) {
  const replies = new Set();
  phone.host = async (url, init) => {
    const reply = await phone.healthyHost(url, init);
    if (!nameIn(url) || !reply.ok) return reply;
    const left = new Uint8Array(await reply.arrayBuffer());
    const start = (body) => replies.add({ name: nameIn(url), left, body, signal: init.signal });
    return new Response(new ReadableStream({ start }), reply);
  };
  const open = () => [...replies].filter(({ signal, left }) => !signal.aborted && left.length > 0);
  const { advance } = phone.clock;
  phone.clock.advance = (ms) => {
    for (const reply of open()) {
      reply.body.enqueue(reply.left.slice(0, 200 * ms));
      reply.left = reply.left.subarray(200 * ms);
      if (reply.left.length === 0) reply.body.close();
    }
    advance.call(phone.clock, ms);
  };
  return () => open().map(({ name }) => name);
}
