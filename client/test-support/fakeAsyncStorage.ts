import { never, phone } from "./phone";

const owner = phone.process;

async function step(name, key) {
  await phone.beforeRecordStep(name, key);
  if (phone.process !== owner) await never();
}

export default {
  async getItem(key) {
    await step("read", key);
    return phone.records.get(key) ?? null;
  },
  async setItem(key, text) {
    await step("write", key);
    phone.records.set(key, text);
  },
};
