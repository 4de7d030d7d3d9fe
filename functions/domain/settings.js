/** Returns `value`, or throws an error that names the environment variable if it is empty. */
export function requireSetting(variableName, value) {
  if (!value) throw new Error(`Environment variable ${variableName} is not set; see .env.example`);
  return value;
}
