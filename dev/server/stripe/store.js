import { randomBytes } from 'node:crypto';

export class ApiError extends Error {
  /** `fields` are those of Stripe's error object. */
  constructor(status, fields) {
    super(fields.code ?? fields.type);
    this.status = status;
    this.fields = { type: 'invalid_request_error', message: this.message, ...fields };
  }
}

export const createId = (prefix) => `${prefix}_${randomBytes(12).toString('hex')}`;

/** Returns an in-memory table of the Stripe objects of one type, for all projects. */
export function createTable(objectType, idPrefix) {
  const objects = new Map();
  return {
    insert(projectId, fields) {
      const object = { id: createId(idPrefix), object: objectType, projectId, ...fields };
      objects.set(object.id, object);
      return object;
    },

    /** `param` names the request parameter that held `id`, unless the path did. */
    get(id, param) {
      const object = objects.get(id);
      if (!object || object.deleted)
        throw new ApiError(param ? 400 : 404, { code: 'resource_missing', param });
      return object;
    },

    /** Returns one list page with the project's objects, newest first, that equal each defined filter. */
    list(projectId, filters) {
      const conditions = Object.entries({ ...filters, projectId }).filter(([, value]) => value !== undefined);
      const data = [...objects.values()].filter((object) =>
        conditions.every(([name, value]) => object[name] === value),
      );
      return { object: 'list', has_more: false, data: data.reverse() };
    },
  };
}
