/**
 * `undetermined`: requesting shows the system prompt.
 * `denied`: the system no longer prompts; only the system settings can grant it.
 */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';
