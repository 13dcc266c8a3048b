import type { Catalogue } from "@core/language";

const en = {
  serving: (url: string) => `The app is at ${url}\nPress Ctrl+C to stop.`,
  portInUse: (port: number) => `Port ${port} is in use. Choose another with --port.`,
  appNotBuilt: (path: string) => `The app is not built in ${path}. Run "npm run build:web" first.`,
};

const ja: typeof en = {
  serving: (url) => `ブラウザーで ${url} を開いてください。\n終了するには Ctrl+C を押します。`,
  portInUse: (port) => `ポート ${port} は使用中です。--port で別の番号を指定してください。`,
  appNotBuilt: (path) =>
    `${path} にアプリがありません。先に npm run build:web を実行してください。`,
};

export const PREVIEW_MESSAGES: Catalogue<typeof en> = { en, ja };
