import type { Config } from '../../config.js';
import { createNotFoundError } from '../../http/apiError.js';
import { APP_ID } from '../../utils/appId.js';

export function createAppleAssociation({ APPLE_TEAM_ID }: Config): object {
  if (!APPLE_TEAM_ID) throw createNotFoundError('file');
  return { applinks: { details: [{ appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`], components: [{ '/': '/app/*' }] }] } };
}

export function createAssetLinks({ ANDROID_CERTIFICATE_FINGERPRINTS }: Config): object {
  if (!ANDROID_CERTIFICATE_FINGERPRINTS) throw createNotFoundError('file');
  const fingerprints = ANDROID_CERTIFICATE_FINGERPRINTS.split(',').map(fingerprint => fingerprint.trim().toUpperCase());
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: { namespace: 'android_app', package_name: APP_ID, sha256_cert_fingerprints: fingerprints },
    },
  ];
}
