/** Which of the system's ways of hiding the app are on. */
export const protections = new Set();

export const enableAppSwitcherProtectionAsync = async () => void protections.add('ios');
export const disableAppSwitcherProtectionAsync = async () => void protections.delete('ios');
export const preventScreenCaptureAsync = async () => void protections.add('android');
export const allowScreenCaptureAsync = async () => void protections.delete('android');
