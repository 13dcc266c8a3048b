export interface NetworkService {
  /** Reports the connection now or soon, and at each change. Returns how to stop. */
  watch(listener: (connected: boolean) => void): () => void;
}
