import { parseEnvironment, type Environment } from '../../config.js';
import { apnsConfigSchema, createApnsSender } from './apnsSender.js';
import { createFcmSender, fcmConfigSchema } from './fcmSender.js';
import type { PushSender } from './pushSender.js';

const DEFAULT_TIMEOUT_MS = 15_000;

/** Each platform is optional. Once one of its credentials is set, the others are required. */
export function createPushSender(environment: Environment, timeoutMs = DEFAULT_TIMEOUT_MS): PushSender {
  const hasApns = environment.APNS_PRIVATE_KEY || environment.APNS_KEY_ID;
  const hasFcm = environment.FCM_SERVICE_ACCOUNT;
  const sendersByPlatform = {
    ios: hasApns ? createApnsSender(parseEnvironment(apnsConfigSchema, environment), timeoutMs) : undefined,
    android: hasFcm ? createFcmSender(parseEnvironment(fcmConfigSchema, environment), timeoutMs) : undefined,
  };
  return { sendPush: async message => sendersByPlatform[message.platform]?.sendPush(message) ?? 'not_configured' };
}
