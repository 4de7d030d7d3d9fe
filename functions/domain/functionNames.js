/** Returns the deployed name of a function; the entry points export all functions as the group `api`. */
export const getDeployedName = (functionName) => `api-${functionName}`;

/** Returns the URL of an HTTPS function under the project's `functionsUrl`. */
export const getEndpointUrl = (functionsUrl, functionName) =>
  `${functionsUrl}/${getDeployedName(functionName)}`;
