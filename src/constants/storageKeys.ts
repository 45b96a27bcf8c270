const PROJECTS_SCOPE = 'project';

export const SECURE_KEYS = {
  deviceKey: 'device-key',
  signIn: 'sign-in',
  getAccountKeys: (userId: string): string => `account-keys.${userId}`,
};

/** Scopes nest: `user/<id>/project/<id>/outbox`. */
export const STORAGE_KEYS = {
  // Device scope
  preferences: 'preferences',
  offlineAreas: 'offline-areas',
  getUserScope: (userId: string): string => `user/${userId}`,

  // User scope
  account: 'account',
  isRecoveryKeySaved: 'is-recovery-key-saved',
  projectListing: 'project-listing',
  projects: PROJECTS_SCOPE,
  getProjectScope: (projectId: string): string => `${PROJECTS_SCOPE}/${projectId}`,

  // Project scope
  summary: 'summary',
  keyring: 'keyring',
  members: 'members',
  recordCache: 'record-cache',
  outbox: 'outbox',
  mapCamera: 'map-camera',
  mapOptions: 'map-options',
  importHistory: 'import-history',
  formDrafts: 'form-drafts',
  drawingDrafts: 'drawing-drafts',
};
