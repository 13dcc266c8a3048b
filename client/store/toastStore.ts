import { create } from "zustand";

export interface ToastMessage {
  kind: "success" | "error";
  text: string;
}

/** The latest message. `ToastHost` draws it, and is loaded only after the first screen. */
export const useToastStore = create<{ message: ToastMessage | null }>(() => ({ message: null }));

export function showToast(kind: ToastMessage["kind"], text: string): void {
  useToastStore.setState({ message: { kind, text } });
}
