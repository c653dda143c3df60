import type { PermissionName, Permissions, PermissionStatus } from '../../src/services/device/permissions';
import { createEmitter } from '../../src/services/device/subscription';

type PromptAnswer = 'granted' | 'denied';

export interface FakePermissions extends Permissions {
  getStatus: (name: PermissionName) => PermissionStatus;
  setStatus: (name: PermissionName, status: PermissionStatus) => void;
  /** Sets how the simulated user answers the system prompt. The default is `granted`. */
  setPromptAnswer: (answer: PromptAnswer) => void;
  getOpenSettingsCount: () => number;
}

export function createFakePermissions(): FakePermissions {
  const statuses = new Map<PermissionName, PermissionStatus>();
  const changes = createEmitter<PermissionName>();
  let promptAnswer: PromptAnswer = 'granted';
  let openSettingsCount = 0;

  function getStatus(name: PermissionName): PermissionStatus {
    return statuses.get(name) ?? 'undetermined';
  }

  function setStatus(name: PermissionName, status: PermissionStatus): void {
    statuses.set(name, status);
    changes.emit(name);
  }

  return {
    checkPermission: async name => getStatus(name),
    requestPermission: async name => {
      if (getStatus(name) === 'undetermined') {
        setStatus(name, promptAnswer);
      }
      return getStatus(name);
    },
    subscribe: changes.subscribe,
    openSettings: async () => {
      openSettingsCount += 1;
    },
    getStatus,
    setStatus,
    setPromptAnswer: answer => {
      promptAnswer = answer;
    },
    getOpenSettingsCount: () => openSettingsCount,
  };
}
