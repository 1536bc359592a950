import { z } from 'zod';

import { ApiError } from '../apiError';

interface InputNode {
  schema: z.core.$ZodType;
  value: unknown;
  path: PropertyKey[];
}

function findInvalidChild({ schema, value, path }: InputNode): InputNode | undefined {
  if (schema instanceof z.ZodArray && Array.isArray(value)) {
    const index = value.findIndex((element) => !z.validate(schema.element, element));
    return index < 0 ? undefined : { schema: schema.element, value: value[index], path: [...path, index] };
  }
  if (schema instanceof z.ZodObject && typeof value === 'object' && value !== null) {
    return Object.keys(schema.shape)
      .map((key) => ({ schema: schema.shape[key], value: Reflect.get(value, key), path: [...path, key] }))
      .find((child) => !z.validate(child.schema, child.value));
  }
  return undefined;
}

/**
 * Descends to the first invalid value and parses only that. Parsing the root would collect every issue, and a
 * malformed design within the size limit can have a million, which blocks the server for seconds.
 */
function createValidationError(node: InputNode): ApiError {
  const invalidChild = findInvalidChild(node);
  if (invalidChild) return createValidationError(invalidChild);

  const issue = z.safeParse(node.schema, node.value).error?.issues[0];
  const field = [...node.path, ...(issue?.path ?? [])].join('.') || undefined;
  return new ApiError('invalidRequest', `${field ?? 'body'}: ${issue?.message}`, { field });
}

/** Returns the parsed `input`, or throws an invalidRequest error that names the first invalid field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  if (!z.validate(schema, input)) throw createValidationError({ schema, value: input, path: [] });
  return schema.parse(input);
}
