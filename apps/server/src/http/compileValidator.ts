import { uniq } from 'es-toolkit';
import get from 'es-toolkit/compat/get';
import { z } from 'zod';
import { ApiError } from './ApiError';

type JsonSchema = z.core.JSONSchema.JSONSchema;
type Validator = (body: unknown) => { value: unknown } | { error: ApiError };

const MAX_QUOTED_LENGTH = 100;

function findParameterSchema(bodySchema: JsonSchema, path: PropertyKey[]): JsonSchema {
  return path.reduce((schema: JsonSchema, key) => {
    const property = schema.items ?? schema.properties?.[String(key)];
    return typeof property === 'object' && !Array.isArray(property) ? property : {};
  }, bodySchema);
}

function describeRange(schema: JsonSchema): string {
  if (schema.enum) return `one of ${schema.enum.join(', ')}`;
  const numberRange = `from ${String(schema.minimum)} to ${String(schema.maximum)}`;
  switch (schema.type) {
    case 'number':
      return `a number ${numberRange}`;
    case 'integer':
      return `an integer ${numberRange}`;
    case 'string':
      return schema.pattern
        ? `a string of at most ${String(schema.maxLength)} characters that matches ${schema.pattern}`
        : `a string of ${String(schema.minLength)} to ${String(schema.maxLength)} characters`;
    case 'boolean':
      return 'true or false';
    case 'array':
      return `an array of ${schema.minItems ?? 0} to ${String(schema.maxItems)} items`;
    default:
      return 'a JSON object';
  }
}

function describeWithoutQuoting(value: unknown): string {
  if (typeof value !== 'string') return `a ${typeof value}`;
  // zod counts code points, not UTF-16 units.
  const { length } = Array.from(value);
  const isBlank = value !== '' && value.trim() === '';
  return isBlank ? `0 characters after trimming ${length} of whitespace` : `${length} characters`;
}

/** True for a free-form string parameter, and for a string that was sent in place of an object. */
function isTypedText(value: unknown, schema: JsonSchema): boolean {
  if (schema.type === 'string') return !schema.enum && !schema.pattern;
  return schema.type === 'object' && typeof value === 'string';
}

function describeValue(value: unknown, schema: JsonSchema): string {
  if (value === undefined) return 'nothing';
  if (value === null) return 'null';
  if (typeof value === 'object') return Array.isArray(value) ? 'an array' : 'an object';
  const isTooLongToQuote = typeof value === 'string' && value.length > MAX_QUOTED_LENGTH;
  if (isTooLongToQuote || isTypedText(value, schema)) return describeWithoutQuoting(value);
  // JSON.parse reads 1e999 as Infinity, which JSON.stringify writes as null.
  return typeof value === 'number' ? String(value) : JSON.stringify(value);
}

/** Builds a route's body validator. Its error names each invalid parameter, its range and its value. */
export function compileValidator({ schema }: { schema: z.ZodType }): Validator {
  // A zod issue holds only the violated bound; the JSON Schema holds the whole range.
  const bodySchema = z.toJSONSchema(schema, { io: 'input' });

  return (body) => {
    const result = schema.safeParse(body);
    if (result.success) return { value: result.data };

    const messages = result.error.issues.map(({ code, path, message }) => {
      if (code === 'custom') return `${path.join('.')} ${message}`;
      const parameterSchema = findParameterSchema(bodySchema, path);
      const value: unknown = path.length === 0 ? body : get(body, path);
      const name = path.join('.') || 'body';
      return `${name} must be ${describeRange(parameterSchema)}, received ${describeValue(value, parameterSchema)}`;
    });
    return { error: new ApiError('invalid_request', uniq(messages).join('; ')) };
  };
}
