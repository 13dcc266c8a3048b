import { buildWeb, WEB_DIR } from "./webBuild";

void buildWeb().then(() => console.error(`The site is in ${WEB_DIR}`));
