import { never, phone } from "./phone";

export const response = (status, text, headers = {}) => ({
  status,
  headers: new Map(Object.entries(headers)),
  text: typeof text === "function" ? text : async () => text,
});

/** The city's server. Like a phone's `fetch`, it leaves a BOM in the text. */
export async function fakeFetch(url) {
  const caller = phone.process;
  phone.requests.push(url);
  if (!phone.connected) throw new TypeError("Network request failed");
  const served = phone.served[url.split("?")[0].replace(`${phone.baseUrl}/`, "")];
  const answer = await (typeof served === "function"
    ? served()
    : response(served === undefined ? 404 : 200, served));
  return phone.process === caller ? answer : never();
}

export const fakeNetInfo = {
  configure: () => {},
  addEventListener(listener) {
    const { network } = phone.listeners;
    const report = () => listener({ isConnected: phone.connected, isInternetReachable: false });
    network.add(report);
    listener({ isConnected: null, isInternetReachable: false });
    void Promise.resolve().then(report);
    return () => network.delete(report);
  },
};
