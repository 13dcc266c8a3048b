export { localPushService as pushService } from "./localPushService";
